import { readOption, type FakeOptions } from '../fakes/fakeOptions';
import { generateStudio } from '../scenarios/generateStudio';
import { buildSampleScenario } from '../scenarios/sampleScenario';
import type { Scenario } from '../scenarios/scenario';

declare global {
  var devScenario: Scenario | undefined;
}

interface SelectedScenario {
  databaseName: string;
  buildScenario: () => Scenario;
}

function selectNamedScenario(options: FakeOptions): SelectedScenario {
  switch (readOption(options, 'scenario', ['sample', 'empty', 'large'])) {
    case 'sample':
      return { databaseName: 'sample.db', buildScenario: () => buildSampleScenario(Date.now()) };
    case 'empty':
      return {
        databaseName: 'empty.db',
        buildScenario: () => ({ contacts: buildSampleScenario(Date.now()).contacts }),
      };
    case 'large': {
      const sessionCount = Number(options.sessions ?? 10_000);
      const seed = Number(options.seed ?? 1);
      return {
        databaseName: `large-${sessionCount}-${seed}.db`,
        buildScenario: () => generateStudio({ sessionCount, seed, now: Date.now() }),
      };
    }
  }
}

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1)
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  return hash;
}

/** Each scenario has its own database. That of a `devScenario` is named after its content. */
export function selectScenario(options: FakeOptions): SelectedScenario {
  const customScenario = globalThis.devScenario;
  if (customScenario) {
    return {
      databaseName: `custom-${hashText(JSON.stringify(customScenario))}.db`,
      buildScenario: () => customScenario,
    };
  }
  return selectNamedScenario(options);
}
