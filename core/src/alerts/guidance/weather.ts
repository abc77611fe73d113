import type { GuidanceTable } from '../hazards';

export const WEATHER_GUIDANCE = {
  thunderstorm: [
    'Lightning, hail and sudden gusts are most dangerous on high, open ground.',
    'Get off summits, ridges and open water before the storm arrives. If you hear thunder, you’re in range.',
    'Go to a building or a hard-topped car. Tents, overhangs and lone trees don’t protect you.',
    'With no shelter, head for low ground away from streams and spread your group out.',
    'Wait 30 minutes after the last thunder before going back up.',
  ],
  tornado: [
    'A tornado can form in minutes, and hills and trees can hide it.',
    'Get to a sturdy building: the lowest floor, away from windows. Don’t stay in a tent.',
    'With no building in reach, lie flat in a low spot away from trees and cover your head.',
    'Don’t start a hike until the storms have passed.',
  ],
  tropicalStorm: [
    'Wind, flooding and storm surge can cut off trails and roads for days.',
    'Call off your hike, or walk out now while the roads are open.',
    'Leave beaches, marshes and river valleys, and follow evacuation orders.',
    'Afterward, expect fallen trees, landslides and missing bridges.',
  ],
  wind: [
    'Strong gusts bring down trees and can knock you off your feet.',
    'Stay off exposed ridges, summits and cliff edges, and off open water.',
    'Avoid burned forest and dead trees, and look up before you rest or camp.',
    'Pack a windproof layer, and don’t light a fire.',
  ],
  extremeWind: [
    'Winds as strong as a tornado’s are about to arrive.',
    'Get inside a sturdy building now, in an inner room away from windows.',
    'With no building in reach, lie flat away from trees and water and cover your head.',
    'Stay sheltered through any sudden calm. The wind can return.',
  ],
  dust: [
    'Blowing dust can hide the trail in seconds and make it hard to breathe.',
    'Get into a building or car, or stop behind something solid until it passes.',
    'Cover your nose, mouth and eyes. Stay out of washes, since rain may follow.',
    'If you’re driving, pull fully off the road and turn your lights off.',
  ],
  fog: [
    'Fog hides trail markers, junctions and drop-offs.',
    'Stay on marked trails and keep your group within sight.',
    'Check your position at every junction. If you lose the trail, stop.',
    'Allow extra time for the drive, and pack a layer for the damp.',
  ],
  heat: [
    'Heat can make even fit hikers seriously ill, especially on climbs and in canyons.',
    'Hike at dawn and finish by mid-morning, or pick a higher, shaded trail.',
    'Carry about a liter of water for each hour, and eat salty snacks. Leave dogs at home.',
    'With a headache, nausea or dizziness, stop in the shade and wet your clothes.',
    'Confusion or fainting can mean heatstroke. Call 911 and cool the person right away.',
  ],
  cold: [
    'In this cold, bare skin can freeze quickly and a small delay can become an emergency.',
    'Choose a short, sheltered route below treeline, or go another day.',
    'Cover your face and hands, and carry dry layers for an unplanned night out.',
    'Keep your phone and water inside your jacket.',
    'Stumbling or slurred speech can mean hypothermia. Get the person warm and call 911.',
  ],
  frost: [
    'Temperatures will drop to around freezing or below, and it’s colder up high.',
    'Pack a warm layer, hat and gloves, even for a day hike.',
    'Watch for ice on rocks, logs and bridges in the morning.',
    'If you camp, sleep with your water filter and phone.',
  ],
  snow: [
    'Snow and wind can bury the trail, erase your tracks and close the road behind you.',
    'Stay below treeline, or go another day. Turn around while you can still see the way.',
    'Carry traction, dry layers and enough to get through a night out.',
    'In a whiteout, shelter from the wind instead of walking blind.',
    'Check the road and the avalanche forecast before you leave.',
  ],
  ice: [
    'A thin glaze of ice can coat rocks, bridges and roads, and it’s hard to see.',
    'Wear spikes, and skip steep or exposed trails.',
    'Stay out from under ice-covered trees and power lines.',
    'Put off the drive until the roads have thawed and you can see well.',
  ],
  avalanche: [
    'Avalanches can run across summer trails and reach flat ground.',
    'Stay off and out from under snowy slopes steeper than 30 degrees, and avoid gullies.',
    'Read the local forecast at avalanche.org before you go.',
    'Don’t enter avalanche terrain without training, a partner, a beacon, a probe and a shovel.',
    'Turn back if the snow cracks or collapses, or you see fresh slides.',
  ],
  outlook: [
    'Forecasters are pointing out weather that could change your plans.',
    'Read the official text for what’s expected, where and when.',
    'Pick a turnaround time and know your quickest way down.',
    'If you hear thunder, leave high and open ground right away.',
  ],
} satisfies GuidanceTable;
