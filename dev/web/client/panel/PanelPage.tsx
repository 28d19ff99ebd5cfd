import { type ReactNode, useState } from 'react';
import {
  FRAMED_APP_PATH,
  PHONE_SIZE_NAMES,
  PHONE_SIZES,
  type PhoneSizeName,
} from '../../phone-sizes';
import type { PanelState } from '../../rpc/panel-api';
import { panelApi, usePanelState } from '../panel-connection';
import {
  ComputerSection,
  DriveSection,
  PermissionsSection,
  PhoneSection,
  PromptSection,
} from './DeviceSections';
import { Section, SelectField } from './fields';
import './panel.css';

const COLOR_SCHEME_LABELS = { 'light dark': 'System', light: 'Light', dark: 'Dark' };
type ColorScheme = keyof typeof COLOR_SCHEME_LABELS;

function ScenarioSection({ scenario, names }: Pick<PanelState, 'scenario'> & { names: string[] }) {
  return (
    <Section title="Scenario">
      <SelectField
        label="Show"
        value={scenario?.name ?? null}
        options={[null, ...names]}
        formatOption={(name) => name ?? 'My phone'}
        onChange={panelApi.openScenario}
      />
      {scenario?.status === 'running' && <p role="status">Running its steps…</p>}
      {scenario?.status === 'failed' && <p role="alert">{scenario.message}</p>}
    </Section>
  );
}

function PanelPage({ scenarioNames }: { scenarioNames: string[] }) {
  const state = usePanelState();
  const [sizeName, setSizeName] = useState<PhoneSizeName>('medium');
  const [colorScheme, setColorScheme] = useState<ColorScheme>('light dark');

  function confirmReset() {
    if (confirm('Erase the simulated iPhone, the demo drive and the companion’s files?'))
      void panelApi.reset();
  }

  return (
    <main style={{ colorScheme }}>
      <div className="phone-frame" data-size={sizeName}>
        <iframe title="Portside" src={FRAMED_APP_PATH} {...PHONE_SIZES[sizeName]} />
      </div>
      <aside aria-label="Development panel">
        <header>
          <div>
            <h1>Portside</h1>
            <p>
              {state
                ? 'The real app on a simulated iPhone, drive and computer.'
                : 'The development server has stopped.'}
            </p>
          </div>
          <button onClick={confirmReset}>Reset</button>
        </header>
        {state && (
          <div className="columns">
            <div>
              <DriveSection {...state} />
              <PhoneSection {...state} />
              <ComputerSection {...state} />
            </div>
            <div>
              <ScenarioSection scenario={state.scenario} names={scenarioNames} />
              <Section title="Display">
                <SelectField
                  label="Size"
                  value={sizeName}
                  options={PHONE_SIZE_NAMES}
                  formatOption={(name) =>
                    `${PHONE_SIZES[name].width} × ${PHONE_SIZES[name].height}`
                  }
                  onChange={setSizeName}
                />
                <SelectField
                  label="Appearance"
                  value={colorScheme}
                  options={Object.keys(COLOR_SCHEME_LABELS) as ColorScheme[]}
                  formatOption={(scheme) => COLOR_SCHEME_LABELS[scheme]}
                  onChange={setColorScheme}
                />
              </Section>
              <PermissionsSection {...state} />
              <PromptSection {...state} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
}

export async function createPage(): Promise<ReactNode> {
  return <PanelPage scenarioNames={await panelApi.listScenarioNames()} />;
}
