import { KEEP_RECENT_DAY_COUNTS, type Settings } from '@portside/core';
import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import { i18n } from '../../i18n';
import { useEngine } from '../../stores/contexts';
import { useSettings } from '../../stores/use-settings';

type KeepOnPhone = Settings['keepOnPhone'];

function describeKeptItems({ favorites, recentDayCount }: KeepOnPhone): string {
  if (recentDayCount === null) return i18n.t(`settings:keep.${favorites ? 'favorites' : 'off'}`);
  return i18n.t(`settings:keep.summary.${favorites ? 'both' : 'recent'}`, {
    count: recentDayCount,
  });
}

export function KeepOnPhoneRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { settings } = useEngine();
  const { keepOnPhone } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function updateKeepOnPhone(changes: Partial<KeepOnPhone>) {
    settings.update({ keepOnPhone: { ...keepOnPhone, ...changes } });
  }

  return (
    <>
      <Row
        icon={Smartphone}
        tone="green"
        title={t('keep.title')}
        subtitle={describeKeptItems(keepOnPhone)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        icon={Smartphone}
        tone="green"
        title={t('keep.title')}
        subtitle={t('keep.subtitle')}
        onClose={closeSheet}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        <ToggleRow
          icon={Heart}
          tone="red"
          title={t('keep.favorites')}
          isOn={keepOnPhone.favorites}
          onChange={(favorites) => updateKeepOnPhone({ favorites })}
          isFlush
        />
        <Section title={t('keep.recent')} footnote={t('keep.footnote')}>
          <SegmentedControl<KeepOnPhone['recentDayCount']>
            label={t('keep.recent')}
            options={[
              { value: null, label: t('keep.off') },
              ...KEEP_RECENT_DAY_COUNTS.map((count) => ({
                value: count,
                label: t('keep.days', { count }),
              })),
            ]}
            value={keepOnPhone.recentDayCount}
            onChange={(recentDayCount) => updateKeepOnPhone({ recentDayCount })}
          />
        </Section>
      </Sheet>
    </>
  );
}
