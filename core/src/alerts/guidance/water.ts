import type { GuidanceTable } from '../hazards';

export const WATER_GUIDANCE = {
  flashFlood: [
    'Water can surge down a canyon in minutes, even when the rain is miles away.',
    'Stay out of slot canyons, dry washes, creek beds and burned slopes.',
    'If water rises, turns muddy or roars, climb right away. Don’t try to outrun it.',
    'Never walk or drive through floodwater. Wait on high ground for it to drop.',
  ],
  flood: [
    'Creeks and rivers may run high, and a crossing can be worse on your way back.',
    'Choose a route with no fords, away from riverbanks.',
    'Never walk or drive through floodwater. Six inches of fast water can knock you down.',
    'Camp well above the water, and expect washed-out trails and bridges.',
  ],
  coastalFlood: [
    'High water can cover shoreline trails and cut off your way back.',
    'Stay off beaches, marsh boardwalks and routes below bluffs.',
    'Check when the water will peak, and know a way inland.',
    'Don’t park or camp on low ground, or wade through flooded stretches.',
  ],
  surf: [
    'Large waves and strong currents can pull you off rocks and beaches.',
    'Stay well back from the water, off jetties and wet rocks. Keep children and dogs close.',
    'Never turn your back on the waves or round a headland in rising water.',
    'If a current takes you out, float, then swim along the shore. Don’t go in after someone: call 911.',
  ],
  tsunami: [
    'A tsunami is a series of surges that can go on for hours.',
    'Get off the beach and away from harbors and river mouths.',
    'Under a warning, or after strong shaking, climb to 100 feet or go a mile inland now.',
    'Stay there until officials say you can return. The first wave may not be the largest.',
  ],
} satisfies GuidanceTable;
