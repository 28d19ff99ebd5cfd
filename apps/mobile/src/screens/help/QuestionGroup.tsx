import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { HelpTopicId } from '../../navigation/help-topics';
import type { HelpTopic } from './help-catalog';

interface QuestionGroupProps {
  title: string;
  topics: readonly HelpTopic[];
  onOpenTopic: (topicId: HelpTopicId) => void;
}

export function QuestionGroup({ title, topics, onOpenTopic }: QuestionGroupProps) {
  return (
    <RowGroup title={title}>
      {topics.map(({ id, question }) => (
        <Row key={id} title={question} onPress={() => onOpenTopic(id)} />
      ))}
    </RowGroup>
  );
}
