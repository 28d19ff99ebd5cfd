import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextLink, type TextLinkProps } from '../components/TextLink';
import type { HelpTopicId } from './help-topics';

interface HelpLinkProps extends Partial<Pick<TextLinkProps, 'label' | 'tone' | 'isCentered'>> {
  topicId: HelpTopicId;
  /** Closes the sheet or dialog that holds the link, which would otherwise cover the answer. */
  onNavigate?: () => void;
}

export function HelpLink({ topicId, label, onNavigate, ...linkProps }: HelpLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTopic() {
    onNavigate?.();
    navigation.navigate('Help', { topicId });
  }

  return (
    <TextLink
      role="link"
      label={label ?? t('actions.learnMore')}
      onPress={openTopic}
      {...linkProps}
    />
  );
}
