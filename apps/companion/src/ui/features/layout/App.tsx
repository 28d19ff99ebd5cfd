import { Link2Off, PowerOff } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanionState } from '../../../state';
import { usePolling } from '../../api';
import { Message } from '../../components/Message';
import { PinDialog } from '../pairing/PinDialog';
import styles from './layout.module.css';
import { PAGES, type Page } from './pages';
import { Sidebar } from './Sidebar';
import { Warnings } from './Warnings';

const STATE_INTERVAL_MS = 250;

export function App() {
  const { t } = useTranslation();
  const [page, setPage] = useState<Page>(PAGES[0]);
  const result = usePolling<CompanionState>('/state', STATE_INTERVAL_MS);

  if (result.kind !== 'loaded') {
    return (
      <main className={styles.centered}>
        {result.kind === 'loading' ? (
          <p>{t('connection.loading')}</p>
        ) : (
          <Message
            icon={result.reason === 'denied' ? Link2Off : PowerOff}
            tone="amber"
            title={t(`connection.${result.reason}Title`)}
            body={t(`connection.${result.reason}Body`)}
          />
        )}
      </main>
    );
  }

  const state = result.value;
  return (
    <div className={styles.window}>
      <Sidebar state={state} currentPage={page} onSelect={setPage} />
      <main className={styles.content}>
        <h1>{t(`navigation.${page.name}`)}</h1>
        <Warnings state={state} />
        <page.Content state={state} />
      </main>
      {state.pairing.kind === 'pin' && <PinDialog key={state.pairing.pin} {...state.pairing} />}
    </div>
  );
}
