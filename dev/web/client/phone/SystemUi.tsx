import { createPortal } from 'react-dom';
import type { SystemPrompt } from '../../rpc/panel-api';
import { panelApi, usePanelState } from '../panel-connection';

function StatusBar({ batteryLevelPct }: { batteryLevelPct: number }) {
  return (
    <div className="status-bar" aria-hidden>
      <span>9:41</span>
      <svg width="78" height="13" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3z" />
        <path
          d="M26 4.6a11 11 0 0 1 15 0M28.8 7.6a7 7 0 0 1 9.4 0"
          fill="none"
          stroke="currentColor"
          strokeWidth="2"
        />
        <path d="M33.5 12.4l-2.8-2.8a4 4 0 0 1 5.6 0z" />
        <rect
          x="49.5"
          y="0.5"
          width="24"
          height="12"
          rx="3.8"
          fill="none"
          stroke="currentColor"
          opacity="0.4"
        />
        <rect x="51" y="2" width={(21 * batteryLevelPct) / 100} height="9" rx="2.5" />
        <path d="M75 4.5a2.2 2.2 0 0 1 0 4z" opacity="0.4" />
      </svg>
    </div>
  );
}

function SystemAlert({ prompt }: { prompt: SystemPrompt }) {
  return (
    <div className="system-scrim">
      <div className="system-alert" role="alertdialog" aria-modal aria-label={prompt.title}>
        <h2>{prompt.title}</h2>
        <p>{prompt.message}</p>
        <footer data-button-count={prompt.buttons.length}>
          {prompt.buttons.map(({ label, answer, isDestructive }) => (
            <button
              key={label}
              data-destructive={isDestructive}
              onClick={() => void panelApi.answerPrompt(answer)}
            >
              {label}
            </button>
          ))}
        </footer>
      </div>
    </div>
  );
}

/** What iOS draws over an app. */
export function SystemUi({ isFramed }: { isFramed: boolean }) {
  const state = usePanelState();
  const prompt = state?.prompt;
  return (
    <>
      {createPortal(
        <div data-system-ui>
          {state?.lifecycleState === 'background' && (
            <div className="home-screen">Portside is in the background</div>
          )}
          {isFramed && (
            <>
              <StatusBar batteryLevelPct={state?.battery.levelPct ?? 100} />
              <div className="dynamic-island" />
              <div className="home-indicator" />
            </>
          )}
        </div>,
        document.body,
      )}
      {/* Mounted on demand, so that it follows the app's own modals in the document. */}
      {prompt &&
        createPortal(
          <div data-system-ui>
            <SystemAlert prompt={prompt} />
          </div>,
          document.body,
        )}
    </>
  );
}
