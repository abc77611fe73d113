import { AsyncLocalStorage } from 'node:async_hooks';

import type { IdentifyOutput } from '@lodgepole/server/ai/identifyPhoto';
import { type LanguageModel, ModelError } from '@lodgepole/server/ai/model/languageModel';
import type { ModelTask } from '@lodgepole/server/ai/model/modelTask';
import type { ApiServer } from '@lodgepole/server/http/apiServer';
import { findInstallId, requireInstallId } from '@lodgepole/server/http/installId';

import { buildSampleAnswer } from './sampleAnswer';
import { buildSamplePlan } from './samplePlan';
import { buildSampleNarration, buildSampleRecap } from './sampleTexts';
import {
  DEFAULT_STAND_IN_SETTINGS,
  type StandInSettings,
  standInSettingsSchema,
} from './standInSettings';

const SAMPLE_IDENTIFICATIONS: Record<StandInSettings['identification'], IdentifyOutput> = {
  mushroom: {
    kind: 'mushroom',
    label: 'Fly agaric',
    scientificName: 'Amanita muscaria',
    confidence: 0.87,
  },
  plant: {
    kind: 'plant',
    label: 'Snow plant',
    scientificName: 'Sarcodes sanguinea',
    confidence: 0.93,
  },
  animal: {
    kind: 'animal',
    label: 'Yellow-bellied marmot',
    scientificName: 'Marmota flaviventris',
    confidence: 0.9,
  },
  bird: {
    kind: 'bird',
    label: 'Steller’s jay',
    scientificName: 'Cyanocitta stelleri',
    confidence: 0.96,
  },
  low_confidence: {
    kind: 'plant',
    label: 'Western water hemlock',
    scientificName: 'Cicuta douglasii',
    confidence: 0.34,
  },
  unknown: { kind: 'unknown', label: '', scientificName: null, confidence: 0 },
};

interface ModelStandIn {
  languageModel: LanguageModel;
  /** Adds `PUT /dev/ai`, which changes the stand-in's behavior for the calling install. */
  registerRoutes(server: ApiServer): void;
}

function buildSampleOutput(task: ModelTask, settings: StandInSettings): object {
  switch (task.name) {
    case 'ask':
      return buildSampleAnswer(task.data.question, task.data.context);
    case 'narrate':
      return { text: buildSampleNarration(task.data.subject) };
    case 'identify':
      return SAMPLE_IDENTIFICATIONS[settings.identification];
    case 'plan':
      return buildSamplePlan(task.data);
    case 'recap':
      return { text: buildSampleRecap(task.data) };
  }
}

/** A model that fills templates from the task's data. It never looks at a photo. */
export function createModelStandIn(): ModelStandIn {
  const settingsByInstallId = new Map<string | null, StandInSettings>();
  // A model is never told the install ID, so the settings travel with the request's async context.
  const requestSettings = new AsyncLocalStorage<StandInSettings | undefined>();

  function getSettings(): StandInSettings {
    return requestSettings.getStore() ?? DEFAULT_STAND_IN_SETTINGS;
  }

  return {
    languageModel: {
      isSample: true,
      async generateJson({ task }) {
        const settings = getSettings();
        if (settings.outcome === 'answer') return buildSampleOutput(task, settings);
        throw new ModelError(settings.outcome, `Simulated model ${settings.outcome}`);
      },
    },

    registerRoutes(server) {
      server.addHook('preHandler', (request, _reply, done) => {
        requestSettings.run(settingsByInstallId.get(findInstallId(request)), done);
      });
      server.put(
        '/dev/ai',
        {
          schema: {
            summary: 'Sets what the model stand-in answers to the calling install',
            body: standInSettingsSchema,
            response: { 200: standInSettingsSchema },
          },
        },
        (request) => {
          const settings = { ...getSettings(), ...request.body };
          settingsByInstallId.set(requireInstallId(request), settings);
          return settings;
        },
      );
    },
  };
}
