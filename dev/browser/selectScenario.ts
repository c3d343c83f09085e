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

const SCENARIO_BUILDERS = {
  sample: (): Scenario => buildSampleScenario(Date.now()),
  empty: (): Scenario => ({ contacts: buildSampleScenario(Date.now()).contacts }),
  large: (): Scenario => generateStudio({ sessionCount: 10_000, seed: 1, now: Date.now() }),
};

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
  const name = readOption(options, 'scenario', ['sample', 'empty', 'large']);
  let scenario: Scenario | undefined;
  return {
    databaseName: `${name}.db`,
    buildScenario: () => (scenario ??= SCENARIO_BUILDERS[name]()),
  };
}
