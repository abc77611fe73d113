import type { GuidanceTable } from '../hazards';

export const FIRE_AND_AIR_GUIDANCE = {
  fireWeather: [
    'Any fire that starts in this weather can spread faster than you can hike.',
    'No campfires or smoking. Check local rules before you light a stove.',
    'Don’t park on dry grass.',
    'Pick a route with more than one way out, and tell someone your plan.',
    'If you see or smell fresh smoke, leave right away and call 911.',
  ],
  wildfire: [
    'A fire can be well past its mapped edge, and closures reach farther still.',
    'Stay out of the area. Check closures with the land manager before you hike nearby.',
    'If you see flames or a smoke column, leave now. Avoid chutes, saddles and slopes above the fire.',
    'Follow evacuation orders, and keep roads clear for crews.',
    'Contained doesn’t mean out. Burned ground has falling trees and hot ash pits.',
  ],
  prescribedBurn: [
    'Crews are burning here on purpose, and trails may be closed or smoky.',
    'Follow signs and crews’ directions, and stay out of the burn.',
    'Choose a trail upwind if smoke bothers you.',
    'Afterward, watch for hot ash and weakened trees.',
  ],
  lightSmoke: [
    'Satellites saw thin smoke here. It may be high overhead.',
    'Expect hazy views, and check the air quality before a hard climb.',
    'If you have asthma, bring your inhaler.',
    'Ease off if you smell smoke or start to cough.',
  ],
  mediumSmoke: [
    'Satellites saw a good deal of smoke here, and it may reach the ground.',
    'Choose a shorter, easier hike, and carry an N95 mask.',
    'If you can smell it, children, older or pregnant hikers and anyone with heart or lung trouble should stay in.',
    'Smoke settles in valleys overnight. Turn back if it thickens.',
  ],
  heavySmoke: [
    'Thick smoke can harm anyone’s lungs and hide landmarks, or a new fire.',
    'Hike somewhere else or on another day.',
    'If you’re already out, wear an N95 mask and leave at an easy pace. A bandana won’t filter smoke.',
    'Call 911 for chest pain or trouble breathing.',
  ],
  airQuality: [
    'The air may be unhealthy, and you breathe much more of it on a climb.',
    'Keep your hike short and easy. The official text names the pollutant.',
    'Ozone peaks in the afternoon, so go early. An N95 mask helps with smoke and dust, not ozone.',
    'Children, older or pregnant hikers and anyone with heart or lung trouble should consider another day.',
  ],
  aqiModerate: [
    'The air is acceptable for most hikers.',
    'If you’re unusually sensitive to smoke or smog, choose a shorter, easier hike.',
    'Ease off if you cough or feel short of breath.',
  ],
  aqiSensitive: [
    'This air can affect children, older or pregnant hikers and anyone with heart or lung trouble.',
    'If that’s someone in your group, keep it short and flat, with plenty of breaks.',
    'If you have asthma, keep your inhaler within reach.',
    'Turn back if anyone coughs, wheezes or feels tight in the chest.',
  ],
  aqiUnhealthy: [
    'This air can affect anyone who’s working hard outdoors.',
    'Skip long hikes and steep climbs.',
    'Children, older or pregnant hikers and anyone with heart or lung trouble should stay in.',
    'In smoke or dust, wear an N95 mask. Turn back if breathing gets harder.',
  ],
  aqiVeryUnhealthy: [
    'This air is a health risk for everyone.',
    'Put off your hike, or go where the air is cleaner.',
    'If you’re already out, leave at an easy pace, with an N95 mask if you have one.',
    'Call 911 for chest pain or trouble breathing.',
  ],
  aqiHazardous: [
    'This air is a health emergency. Don’t hike.',
    'Get indoors, or into a car with the air set to recirculate.',
    'Until then, move slowly and wear an N95 mask if you have one.',
    'Call 911 for chest pain, confusion or trouble breathing.',
  ],
} satisfies GuidanceTable;
