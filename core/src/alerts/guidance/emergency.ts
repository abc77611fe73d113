import type { GuidanceTable } from '../hazards';

export const EMERGENCY_GUIDANCE = {
  volcano: [
    'An eruption can send ash, gas and mudflows many miles.',
    'Leave the area, and follow closures and evacuation orders.',
    'Climb out of valleys that drain the volcano. Mudflows follow rivers.',
    'Cover your nose, mouth and eyes if ash falls.',
  ],
  ashfall: [
    'Volcanic ash hurts lungs and eyes, and makes trails and roads slick.',
    'Put off your hike, or get under cover.',
    'Wear an N95 mask and glasses rather than contact lenses.',
    'Cover your water, and avoid driving until the ash settles.',
  ],
  earthquake: [
    'Shaking and aftershocks can set off rockfall and landslides.',
    'Move clear of cliffs and dead trees if you can, then drop and cover your head.',
    'On the coast, go to high ground as soon as the shaking stops.',
    'Expect damaged trails and bridges on your way out.',
  ],
  hazardousMaterials: [
    'Something harmful may have been released into the air or water.',
    'Follow the official text on whether to leave or shelter indoors.',
    'If you’re outside, move away from the source, upwind and uphill.',
    'Don’t drink from streams or lakes. A filter won’t remove it.',
  ],
  evacuation: [
    'Officials want everyone out of this area now.',
    'Leave by the route in the official text. Don’t stop to pack up camp.',
    'Tell other hikers you pass.',
    'If you can’t get out, call or text 911 with your coordinates.',
  ],
  shelterInPlace: [
    'Officials want everyone in this area indoors.',
    'Go to the nearest building, or your car if there’s none. Close the windows and vents.',
    'If you’re outside the area, stay out.',
    'Wait for officials to lift the order.',
  ],
  civilEmergency: [
    'Local officials have reported an emergency in this area.',
    'Read the official text and do what it asks.',
    'Stay away from the area. Roads and trailheads may be closed.',
    'Let someone know where you are.',
  ],
  policeSearch: [
    'Police are asking the public to watch for a person or vehicle.',
    'Read the description in the official text, and keep an eye out at trailheads.',
    'Don’t approach anyone. Move away and call 911.',
  ],
  phoneOutage: [
    'Calls to 911 may not go through in this area.',
    'Save any backup number in the official text before you set out.',
    'Leave your plan with someone, and carry a satellite messenger if you have one.',
  ],
  general: [
    'Officials have issued a notice for this area.',
    'Read the official text and follow its instructions.',
    'If you’re unsure how it affects your hike, ask the local ranger station.',
  ],
} satisfies GuidanceTable;
