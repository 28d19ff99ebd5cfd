import { sizes } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import iconUrl from '../../../../../mobile/ios/app-icon.svg';
import styles from './layout.module.css';
import { PAGES, type Page } from './pages';

const STATUS_TONES = { ready: 'green', receiving: 'blue', attention: 'amber' } as const;

function getStatus({ transfers, capacity }: CompanionState): keyof typeof STATUS_TONES {
  if (transfers.length > 0) return 'receiving';
  return capacity === null || capacity.isLow ? 'attention' : 'ready';
}

interface SidebarProps {
  state: CompanionState;
  currentPage: Page;
  onSelect: (page: Page) => void;
}

export function Sidebar({ state, currentPage, onSelect }: SidebarProps) {
  const { t } = useTranslation();
  const status = getStatus(state);
  return (
    <aside className={styles.sidebar}>
      <div className={styles.brand}>
        <img src={iconUrl} alt="" />
        <div>
          {t('app.name')}
          <p>{t('app.edition')}</p>
        </div>
      </div>
      <nav className={styles.navigation}>
        {PAGES.map((page) => (
          <button
            key={page.name}
            aria-current={page === currentPage ? 'page' : undefined}
            onClick={() => onSelect(page)}
          >
            <page.icon aria-hidden size={sizes.icon.medium} strokeWidth={sizes.iconStroke} />
            {t(`navigation.${page.name}`)}
          </button>
        ))}
      </nav>
      <div className={styles.status} data-tone={STATUS_TONES[status]}>
        {state.name}
        <p role="status">{t(`status.${status}`)}</p>
      </div>
    </aside>
  );
}
