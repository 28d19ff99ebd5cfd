import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { HelpTopicId } from '../../navigation/help-topics';
import type { RouteProps } from '../../navigation/routes';
import { HelpAnswer } from './HelpAnswer';
import { HelpIndex } from './HelpIndex';

/** Shows the answer for `topicId`, or every question when the route has none. */
export function HelpScreen({ route, navigation }: RouteProps<'Help'>) {
  const { t } = useTranslation('help');
  const selectedId = route.params?.topicId;

  function openIndex() {
    const { routes, index } = navigation.getState();
    if (routes[index - 1]?.name === 'Help') navigation.goBack();
    else navigation.replace('Help');
  }

  // Answers replace each other, so that Back always returns to the list or the linking screen.
  function openTopic(topicId: HelpTopicId) {
    if (selectedId) navigation.setParams({ topicId });
    else navigation.push('Help', { topicId });
  }

  return (
    <Screen key={selectedId} title={t('title')} onBack={() => navigation.goBack()}>
      {selectedId ? (
        <HelpAnswer topicId={selectedId} onOpenTopic={openTopic} onOpenIndex={openIndex} />
      ) : (
        <HelpIndex onOpenTopic={openTopic} />
      )}
    </Screen>
  );
}
