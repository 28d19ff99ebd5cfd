import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { HelpTopicId } from '../../navigation/help-topics';
import { getHelpTopic, listHelpTopics } from './help-catalog';
import { QuestionGroup } from './QuestionGroup';

interface HelpAnswerProps {
  topicId: HelpTopicId;
  onOpenTopic: (topicId: HelpTopicId) => void;
  onOpenIndex: () => void;
}

export function HelpAnswer({ topicId, onOpenTopic, onOpenIndex }: HelpAnswerProps) {
  const { t } = useTranslation('help');
  const { category, question, paragraphs } = getHelpTopic(topicId);
  return (
    <>
      <Card>
        <IconTile icon={category.icon} tone={category.tone} />
        <Text role="heading" variant="heading">
          {question}
        </Text>
        {paragraphs.map((paragraph, index) => (
          <Text key={paragraph} color={index === 0 ? 'main' : 'secondary'} selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
      <QuestionGroup
        title={t('related')}
        topics={listHelpTopics(category).filter(({ id }) => id !== topicId)}
        onOpenTopic={onOpenTopic}
      />
      <Button label={t('allQuestions')} variant="secondary" onPress={onOpenIndex} />
    </>
  );
}
