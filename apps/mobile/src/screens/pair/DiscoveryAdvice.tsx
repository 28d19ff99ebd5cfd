import { spacing } from '@portside/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { HelpLink } from '../../navigation/HelpLink';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatCount } from '../../i18n/formatters';

const STEP_NAMES = ['open', 'network', 'firewall'] as const;

/** What to check when the search finds nothing. */
export function DiscoveryAdvice() {
  const { t } = useTranslation('pair');
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="header">
        {t('noneFound.title')}
      </Text>
      {STEP_NAMES.map((name, index) => (
        <View key={name} style={styles.step}>
          <Pill label={formatCount(index + 1)} tone="purple" />
          <Text variant="detail" color="secondary" style={styles.stepText}>
            {t(`noneFound.steps.${name}`)}
          </Text>
        </View>
      ))}
      <HelpLink topicId="computerNotFound" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
});
