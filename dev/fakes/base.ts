import { createAppFakes, type AppFakes } from './apps';
import { createAssistantFakes, type AssistantFakes } from './assistant';
import { createCoreFakes, type CoreFakes, type FakePhoneOptions } from './core';
import { createFileFakes, type FileFakes } from './files';

/** The fakes that those of the other areas may build on. */
export type BaseFakes = CoreFakes & AppFakes & AssistantFakes & FileFakes;

export function createBaseFakes(options: FakePhoneOptions): BaseFakes {
  const core = createCoreFakes(options);
  return { ...core, ...createAppFakes(core), ...createAssistantFakes(core), ...createFileFakes(core) };
}
