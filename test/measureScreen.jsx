import { act, cleanupAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { configure, measureRenders } from 'reassure';
import { renderWithProviders } from './renderWithProviders';

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/**
 * Measures the mount of `element` plus `scenario` with Reassure, on fake timers. Other options go to
 * `renderWithProviders`, whose result `scenario` receives. The duration is React's render time alone:
 * it excludes JSON parsing, reducers, selectors that run outside a render, and native drawing.
 * @returns {Promise<{ renderDurationMs: number, scenarioCommitCount: number }>}
 */
export async function measureScreen(element, { scenario, ...renderOptions }) {
  let scenarioCommitCount = 0;
  jest.useFakeTimers({ doNotFake: ['performance'] });
  configure({
    testingLibrary: {
      render: async (ui) => ({
        ...(await renderWithProviders(ui, renderOptions)),
        toJSON: screen.toJSON,
      }),
      cleanup: cleanupAsync,
    },
  });
  const { meanDuration } = await measureRenders(
    <Profiler id="scenario" onRender={() => (scenarioCommitCount += 1)}>
      {element}
    </Profiler>,
    {
      warmupRuns: 3,
      async scenario(renderResult) {
        await advanceTime(1_000);
        scenarioCommitCount = 0;
        await scenario(renderResult);
      },
    },
  );
  return { renderDurationMs: meanDuration, scenarioCommitCount };
}

export const printResult = (text) => process.stdout.write(`${text}\n`);

export function printDurationRatio(label, { renderDurationMs }, baseline) {
  const ratio = renderDurationMs / baseline.renderDurationMs;
  printResult(
    `${label}: ${renderDurationMs.toFixed(1)} ms against ${baseline.renderDurationMs.toFixed(1)} ms, ${ratio.toFixed(2)}x`,
  );
}
