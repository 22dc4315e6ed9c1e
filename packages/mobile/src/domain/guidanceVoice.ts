// What to say about the next maneuver. Each stage of a step is spoken at most
// once, at a distance that grows with speed.

import { formatSpokenDistance, type Units } from './formatting';
import type { GuidanceProgress } from './guidanceProgress';
import type { IndexedStep } from './routeIndex';

const STAGES = ['none', 'continue', 'prepare', 'maneuver'] as const;

type Stage = (typeof STAGES)[number];

/** The latest stage that was reached. Step 0 is before the departure. */
export interface VoiceState {
  stepIndex: number;
  stage: Stage;
}

interface VoiceInput {
  progress: GuidanceProgress;
  steps: IndexedStep[];
  isWalking: boolean;
  units: Units;
}

export const INITIAL_VOICE_STATE: VoiceState = { stepIndex: 0, stage: 'none' };
export const DEPARTED_VOICE_STATE: VoiceState = { stepIndex: 1, stage: 'none' };

const LEAD_SECONDS = { maneuver: 5, prepare: 22 };
const MIN_LEAD_METERS = {
  driving: { maneuver: 30, prepare: 150 },
  walking: { maneuver: 12, prepare: 50 },
};
// Further along, the departure instruction names a street that is behind the user.
const MAX_DEPARTURE_METERS = 50;
// 50 m and 100 ft: spoken distances are coarser than displayed ones.
const SPOKEN_PRECISION_METERS = { metric: 50, imperial: 30.48 };

function getLeadMeters(
  stage: keyof typeof LEAD_SECONDS,
  { progress, isWalking }: VoiceInput
): number {
  return Math.max(
    MIN_LEAD_METERS[isWalking ? 'walking' : 'driving'][stage],
    progress.speedMetersPerSecond * LEAD_SECONDS[stage]
  );
}

function getStage(input: VoiceInput): Stage {
  const { metersToManeuver } = input.progress;
  const maneuverMeters = getLeadMeters('maneuver', input);
  const prepareMeters = getLeadMeters('prepare', input);
  if (metersToManeuver <= maneuverMeters) return 'maneuver';
  // The gaps between stages keep one announcement from running into the next.
  if (metersToManeuver < 2 * maneuverMeters) return 'none';
  if (metersToManeuver <= prepareMeters) return 'prepare';
  return metersToManeuver < 2 * prepareMeters ? 'none' : 'continue';
}

function toClause(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}

function describeDistance({ progress, units }: VoiceInput): string {
  const precision = SPOKEN_PRECISION_METERS[units];
  const meters = progress.metersToManeuver;
  return formatSpokenDistance(
    meters < precision ? meters : Math.round(meters / precision) * precision,
    units
  );
}

function describeStage(stage: Stage, input: VoiceInput): string | null {
  const { nextStepIndex } = input.progress;
  const step = input.steps[nextStepIndex];
  const followingStep = input.steps.at(nextStepIndex + 1);
  switch (stage) {
    case 'none':
      return null;
    case 'continue':
      return `Continue for ${describeDistance(input)}`;
    case 'prepare':
      return `In ${describeDistance(input)}, ${toClause(step.spokenInstruction)}`;
    case 'maneuver':
      // The last step is announced on arrival.
      if (!followingStep) return null;
      return step.lengthMeters < 2 * getLeadMeters('maneuver', input)
        ? `${step.spokenInstruction}, then ${toClause(followingStep.spokenInstruction)}`
        : step.spokenInstruction;
  }
}

export function chooseAnnouncement(
  previous: VoiceState,
  input: VoiceInput
): { state: VoiceState; announcement: string | null } {
  const { nextStepIndex, travelledMeters } = input.progress;
  const stage = getStage(input);
  const previousStage =
    previous.stepIndex === nextStepIndex ? previous.stage : 'none';
  const isNewStage = STAGES.indexOf(stage) > STAGES.indexOf(previousStage);
  const isDeparting =
    previous.stepIndex === 0 && travelledMeters <= MAX_DEPARTURE_METERS;
  const sentences = [
    isDeparting && input.steps[0].spokenInstruction,
    isNewStage && describeStage(stage, input),
  ].filter(Boolean);
  return {
    state: {
      stepIndex: nextStepIndex,
      stage: isNewStage ? stage : previousStage,
    },
    announcement: sentences.length > 0 ? sentences.join('. ') : null,
  };
}
