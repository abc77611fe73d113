import type { VNode } from 'preact';

const SOS_STEPS = [
  'Call or text the hiker now.',
  'No answer, or they need help? Call your local emergency number (911 in the US) and ask for search and rescue.',
  'Read out the coordinates above, their time and the trail. Keep this page open.',
];

const OVERDUE_STEPS = [
  'Call or text the hiker. They may be running late, or have forgotten to stop sharing.',
  'If you can’t reach them and their location isn’t moving, call your local emergency number (911 in the US).',
  'Give their last coordinates, the time of those, and when they planned to be back.',
];

export function NextSteps({ isSos }: { isSos: boolean }): VNode {
  return (
    <section class="card steps">
      <h2>What to do</h2>
      <ol>
        {(isSos ? SOS_STEPS : OVERDUE_STEPS).map((step) => (
          <li key={step}>{step}</li>
        ))}
      </ol>
    </section>
  );
}
