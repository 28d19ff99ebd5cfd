import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/use-announcement';
import type { HelpTopicId } from '../../navigation/help-topics';
import { HELP_CATEGORIES, listHelpTopics } from './help-catalog';
import { QuestionGroup } from './QuestionGroup';
import { searchTopics } from './search-topics';

const MAX_QUERY_LENGTH = 100;

export function HelpIndex({ onOpenTopic }: { onOpenTopic: (topicId: HelpTopicId) => void }) {
  const { t } = useTranslation('help');
  const [query, setQuery] = useState('');
  const matches = query.trim() === '' ? null : searchTopics(listHelpTopics(), query);
  const matchCountText = t('search.matchCount', { count: matches?.length ?? 0 });
  useAnnouncement(matches ? matchCountText : undefined);

  return (
    <>
      <TextField
        label={t('search.label')}
        placeholder={t('search.label')}
        icon={Search}
        isLabelHidden
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        enterKeyHint="search"
      />
      {matches === null &&
        HELP_CATEGORIES.map((category) => (
          <QuestionGroup
            key={category.id}
            title={t(`categories.${category.id}`)}
            topics={listHelpTopics(category)}
            onOpenTopic={onOpenTopic}
          />
        ))}
      {matches !== null && matches.length > 0 && (
        <QuestionGroup
          title={matchCountText}
          topics={matches}
          query={query}
          onOpenTopic={onOpenTopic}
        />
      )}
      {matches?.length === 0 && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={{ label: t('allQuestions'), variant: 'secondary', onPress: () => setQuery('') }}
        />
      )}
    </>
  );
}
