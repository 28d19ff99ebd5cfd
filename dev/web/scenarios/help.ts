import { press, type Scenario, scrollToText, typeText, waitForText } from '../scenario-kit';

const openScreen = [press('Settings', { role: 'tab' }), press('Help & FAQ')];

export const list: Scenario = { steps: [...openScreen, waitForText('Is it safe to delete')] };

export const answer: Scenario = {
  steps: [...openScreen, press('Why hasn’t my space'), waitForText('Related questions')],
};

export const relatedQuestions: Scenario = {
  steps: [...openScreen, press('health score'), scrollToText('Related questions')],
};

export const search: Scenario = {
  steps: [...openScreen, typeText('Search Help', 'iCloud'), waitForText(/\d+ answers/)],
};

export const noMatch: Scenario = {
  steps: [...openScreen, typeText('Search Help', 'podcast'), waitForText('No answers found')],
};
