import {
  type AskRequest,
  type AskResponse,
  askResponseSchema,
  MAX_QUESTION_LENGTH,
} from '@lodgepole/core/api/ai';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../services';
import { useUnits } from '../settings/settingsStore';
import { requestAi } from './requestAi';
import { speakText } from './voice';

export type AskMutation = UseMutationResult<AskResponse, Error, string>;

interface AskContext {
  trailId: string | null;
  position: LatLon | null;
}

interface AskControl {
  mutation: AskMutation;
  askQuestion: (question: string) => void;
}

export function useAsk({ trailId, position }: AskContext): AskControl {
  const services = useServices();
  const units = useUnits();
  const mutation = useMutation({
    mutationFn(question: string) {
      const request: AskRequest = {
        question,
        trailId,
        lat: position?.lat,
        lon: position?.lon,
        units,
      };
      return requestAi(services, 'ask', request, askResponseSchema);
    },
  });

  function askQuestion(question: string): void {
    // A callback of `mutate` runs only for the latest question, and only while mounted.
    mutation.mutate(question.slice(0, MAX_QUESTION_LENGTH), {
      onSuccess: ({ text }) => void speakText(services, text),
    });
  }

  return { mutation, askQuestion };
}
