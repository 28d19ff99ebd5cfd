import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { HelpTopicId } from '../../navigation/help-topics';
import type { HelpTopic } from './help-catalog';
import { findExcerpt } from './search-topics';

interface QuestionGroupProps {
  title: string;
  topics: readonly HelpTopic[];
  /** Shows under each question the sentence of its answer that matches this. */
  query?: string;
  onOpenTopic: (topicId: HelpTopicId) => void;
}

export function QuestionGroup({ title, topics, query, onOpenTopic }: QuestionGroupProps) {
  return (
    <RowGroup title={title}>
      {topics.map((topic) => (
        <Row
          key={topic.id}
          title={topic.question}
          subtitle={query && findExcerpt(topic, query)}
          onPress={() => onOpenTopic(topic.id)}
        />
      ))}
    </RowGroup>
  );
}
