import type { Dice } from '../dice';
import type { Fault, Stage } from './stage';

const LONGEST_DELAY_MS = 3000;

/** Delivers as Meta and Google do: mostly at once, sometimes late, sometimes twice. */
export async function atLeastOnce(
  stage: Stage,
  dice: Dice,
  repeats: Fault,
  deliver: () => Promise<unknown>,
) {
  const later = () => stage.holdUp(dice.between(0, LONGEST_DELAY_MS)).then(deliver);
  if (dice.chance(stage.plan.faultRate)) stage.meanwhile(later().then(() => stage.count(repeats)));
  if (dice.chance(stage.plan.faultRate)) stage.meanwhile(later());
  else await deliver();
}
