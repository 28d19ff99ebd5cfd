import { press, type Scenario, waitForText } from '../scenario-kit';

const freshInstall: Scenario = {
  settings: { hasCompletedOnboarding: false },
  drive: 'none',
  phone: { permissions: { photos: 'undetermined' }, prompts: { permission: 'pending' } },
};
const stepsToPhotoAccess = [press('Continue'), waitForText('Or send them'), press('Continue')];

function answerPhotoPrompt(answer: string, expectedText: string): Scenario {
  const steps = [press('Allow Photo Access'), press(answer), waitForText(expectedText)];
  return { ...freshInstall, steps: [...stepsToPhotoAccess, ...steps] };
}

export const drive: Scenario = { ...freshInstall, steps: [waitForText('Plug in a drive')] };

export const computer: Scenario = {
  ...freshInstall,
  steps: [press('Continue'), waitForText('Or send them')],
};

export const photoAccess: Scenario = {
  ...freshInstall,
  steps: [...stepsToPhotoAccess, waitForText('Let Portside see')],
};

export const granted = answerPhotoPrompt('Allow Full Access', 'all set');
export const limited = answerPhotoPrompt('Limit Access', 'Only some photos');
export const denied = answerPhotoPrompt('Don’t Allow', 'Photo access is off');
