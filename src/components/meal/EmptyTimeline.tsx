import { IllustratedMessage } from '../feedback';

/** Fills the right pane until there is a meal with dishes. */
export function EmptyTimeline() {
  return (
    <IllustratedMessage
      artwork="served"
      title="The timeline appears here"
      message="It says when to start each step, so every dish lands together."
    />
  );
}
