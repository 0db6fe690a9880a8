import type { ExerciseTextById } from '@/catalogue/catalogueText';

export const coreStability: ExerciseTextById = {
  'pelvic-floor-hold': {
    name: 'Slow Pelvic Floor Lifts',
    aliases: ['Kegel exercises', 'pelvic floor exercises', 'slow Kegels'],
    steps: [
      'Sit comfortably with your feet flat and your knees slightly apart.',
      'Squeeze and lift the muscles you would use to hold in wind and urine.',
      'Hold for 3 to 10 seconds, breathing normally.',
      'Let go fully and rest for as long as you held.',
    ],
    formTips: [
      'Lift inside, with your buttocks and thighs relaxed.',
      'Letting go completely matters as much as the lift.',
    ],
    cautions: [
      'Never practise while passing urine.',
      'Stop and seek advice if it hurts or you cannot relax the muscles afterwards.',
      'After giving birth, seek advice about pelvic heaviness or leaking, and wait until any catheter is out.',
    ],
    smallerVersion: 'Lift gently for 2 seconds, then rest for 5.',
  },
  'pelvic-floor-quick-squeeze': {
    name: 'Quick Pelvic Floor Squeezes',
    aliases: ['quick Kegels', 'fast pelvic floor exercises', 'quick flicks'],
    steps: [
      'Sit tall with your thighs and buttocks relaxed.',
      'Firmly lift the muscles that hold in wind and urine for 1 second.',
      'Let go completely for 2 seconds.',
      'Repeat in a steady rhythm.',
    ],
    formTips: [
      'Release fully before each new squeeze.',
      'Draw up and in rather than pushing down, and keep breathing.',
    ],
    cautions: [
      'Do not use this to stop your flow on the toilet.',
      'If squeezing is painful, stop and ask a doctor or physiotherapist.',
      'After giving birth, wait until any catheter is out, and get advice if heaviness or leaking continues.',
    ],
    smallerVersion: 'Do three light squeezes, then take a longer rest.',
  },
  'abdominal-brace': {
    name: 'Deep Tummy Tightening',
    aliases: ['abdominal bracing', 'core activation', 'transverse abdominis exercise'],
    steps: [
      'Lie on your back, knees bent, with your fingertips just inside your hip bones.',
      'Breathe out and gently firm your lower tummy.',
      'Hold for 5 to 10 seconds while you keep breathing.',
      'Relax completely before the next one.',
    ],
    formTips: [
      'Firm gently enough that you could still talk.',
      'Feel a light tension under your fingers while your back stays still.',
    ],
    cautions: [
      'After giving birth, ease off and seek advice if you notice tummy bulging, pelvic heaviness or wound pain.',
      'After 16 weeks of pregnancy, practise sitting or lying on your side.',
      'After a hip replacement, lie on a firm bed or stay seated.',
    ],
    smallerVersion: 'Firm your tummy for just one out-breath.',
  },
  'bent-knee-fall-out': {
    name: 'Single Knee Drop-Out',
    aliases: ['bent knee fall out', 'knee drops'],
    steps: [
      'Lie on your back with your knees bent, feet flat and hands on your hip bones.',
      'Lower your right knee about halfway out to the side over 3 seconds.',
      'Bring it back up, keeping your left knee still.',
      'Do the same with your left knee, and alternate.',
    ],
    formTips: [
      'Keep your hip bones still under your hands.',
      'Breathe out as your knee lowers, with your tummy lightly firm.',
    ],
    cautions: [
      'Open less if your groin or pelvis hurts; after a hip replacement, ask your care team first.',
      'After 16 weeks of pregnancy, raise your upper body on pillows.',
    ],
    smallerVersion: "Let your knee move out by only a hand's width.",
  },
  'lying-march': {
    name: 'Lying March',
    aliases: ['supine march', 'Pilates knee lifts'],
    steps: [
      'Lie on your back, knees bent and feet flat, and lightly firm your tummy.',
      'Lift your right knee over 2 seconds until it is above your hip.',
      'Set the foot down softly.',
      'Lift your left knee, and continue one leg at a time.',
    ],
    formTips: ['Keep your back still as you change legs.', 'Breathe out with each lift.'],
    cautions: [
      'Lift less with back pain or a hip replacement; stop if pain spreads down a leg.',
      'After giving birth, ease off and seek advice if your tummy bulges or your pelvis feels heavy.',
      'After 16 weeks of pregnancy, march sitting on a chair instead.',
    ],
    smallerVersion: 'Lift only your heel, leaving your toes on the mat.',
  },
  'all-fours-leg-slide': {
    name: 'All-Fours Leg Slide',
    aliases: ['beginner bird dog', 'quadruped leg slide'],
    steps: [
      'Start on your hands and knees with your back level.',
      'Slide your right foot back over 3 seconds until the leg is straight, toes on the mat.',
      'Slide it back in.',
      'Slide your left foot out in the same way, and alternate.',
    ],
    formTips: ['Keep your back as level as a table.', 'Look at the mat and keep your weight in the middle.'],
    cautions: [
      'Kneel on a folded towel, and stop if kneeling is painful.',
      'For sore wrists, rest on your fists or forearms.',
      'After a hip or knee replacement, ask your care team before going onto all fours.',
    ],
    smallerVersion: 'Slide your foot only halfway back.',
  },
  'wall-plank': {
    name: 'Wall Plank',
    aliases: ['standing plank', 'wall forearm plank'],
    steps: [
      'Place your forearms upright on a wall, elbows at shoulder height.',
      'Step your feet back until your body leans in one straight line.',
      'Hold for 10 seconds with your tummy firm.',
      'Step in to rest, then repeat.',
    ],
    formTips: [
      'Keep your ears, hips and heels in line.',
      'Press the wall away with your forearms and breathe steadily.',
    ],
    cautions: [
      'If your shoulders hurt, lower your elbows and stand closer.',
      'Make sure your feet cannot slip backwards.',
    ],
    smallerVersion: 'Step back only half as far and hold for 5 seconds.',
  },
  'bird-dog': {
    name: 'Bird Dog',
    aliases: ['opposite arm and leg raise', 'superman on all fours'],
    steps: [
      'Come onto all fours with your back level and your eyes looking down.',
      'Reach your right arm forward and your left leg back, level with your body.',
      'Hold for 5 seconds, then return.',
      'Reach with your left arm and right leg, and keep alternating.',
    ],
    formTips: ['Reach long rather than high, with hips level.', 'Firm your tummy and keep breathing through the hold.'],
    cautions: [
      'Keep your leg lower if your back aches; stop if pain spreads down a leg.',
      'Pad your knees; if a wrist or shoulder hurts, leave both hands down.',
      'After giving birth, stop if your tummy bulges or your pelvis feels heavy.',
    ],
    smallerVersion: 'Lift just one arm or one leg at a time.',
  },
  'curl-up': {
    name: 'Low Curl-Up',
    aliases: ['McGill curl-up', 'modified crunch'],
    steps: [
      'Lie on your back, right knee bent and left leg long, hands under your lower back.',
      'Lift your head and shoulders together, just clear of the mat.',
      'Hold for 7 seconds while breathing, then lower.',
      'Repeat, then change which knee is bent.',
    ],
    formTips: [
      'Lift only slightly, without tucking your chin.',
      'Keep the small curve of your lower back above your hands.',
    ],
    cautions: [
      'Skip this with osteoporosis, in pregnancy or if your tummy bulges after giving birth.',
      'Lower your head if your neck strains, and stop if you feel dizzy or tingly.',
      'Stop if your back hurts or pain runs into a leg.',
    ],
    smallerVersion: 'Firm your tummy and make your head feel lighter without lifting it.',
  },
  'knee-side-plank': {
    name: 'Side Plank from the Knees',
    aliases: ['modified side plank', 'kneeling side plank', 'side bridge'],
    steps: [
      'Lie on your right side, propped on your forearm, with your knees bent and stacked.',
      'Lift your hips until your head, hips and knees line up.',
      'Hold for 8 seconds, then lower and rest for 3.',
      'Repeat, then turn over and change sides.',
    ],
    formTips: [
      'Keep your elbow directly under your shoulder.',
      'Feel it along the lower side of your waist, and keep breathing.',
    ],
    cautions: [
      'Come down if your supporting shoulder hurts.',
      'Put padding under your lower knee if it feels sore.',
      'After a hip replacement or giving birth, ask your care team first; stop if your tummy bulges.',
    ],
    smallerVersion: 'Press your top hand into the mat and lift for only 3 seconds.',
  },
  'knee-plank': {
    name: 'Plank from the Knees',
    aliases: ['knee plank', 'modified plank', 'half plank'],
    steps: [
      'Lie on your front and prop yourself on your forearms, elbows under your shoulders.',
      'Lift your hips until your head, hips and knees line up.',
      'Hold for 10 seconds.',
      'Lower and rest for 3 seconds, then lift again.',
    ],
    formTips: ['Tighten your tummy and buttocks, and keep breathing.', 'Look at the mat between your hands.'],
    cautions: [
      'Lower down if your back sags or hurts; stop if pain spreads down a leg.',
      'Pad your knees, and rest if your shoulders hurt.',
      'Skip this in pregnancy; after giving birth, stop for tummy bulging or pelvic heaviness.',
    ],
    smallerVersion: 'Keep your hips a little higher and hold for 5 seconds.',
  },
  'dead-bug': {
    name: 'Lying Opposite Arm and Leg Reach',
    aliases: ['dead bug', 'deadbug'],
    steps: [
      'Lie on your back, arms pointing up, knees bent above your hips and shins level.',
      'Over 3 seconds, lower your right arm overhead and stretch your left leg out above the mat.',
      'Bring both back to the start.',
      'Use your left arm and right leg, and keep alternating.',
    ],
    formTips: ['Reach only as far as your back stays still.', 'Breathe out slowly during each reach.'],
    cautions: [
      'Keep your leg higher if your back arches or aches; stop if pain spreads down a leg.',
      'Shorten the arm movement if your shoulder hurts.',
      'Skip this with a hip replacement, after 16 weeks of pregnancy or if your tummy bulges after giving birth.',
    ],
    smallerVersion: 'Rest your arms and tap one heel down with your knee bent.',
  },
  'seated-lean-back': {
    name: 'Seated Lean-Back',
    aliases: ['chair sit-backs', 'seated abs'],
    steps: [
      'Sit on the front half of the seat, feet flat and arms crossed on your chest.',
      'Lean back over 2 seconds with a long spine, stopping short of the backrest.',
      'Hold for 3 seconds.',
      'Use your tummy to return to upright.',
    ],
    formTips: [
      'Keep your chest lifted and your feet down.',
      'Lean from your hips in one piece, without holding your breath.',
    ],
    cautions: [
      'Lean less if your back aches, and stop if pain spreads down a leg.',
      'With osteoporosis, keep your back straight all the way.',
      'During or after pregnancy, stop if a ridge appears along your tummy.',
    ],
    smallerVersion: 'Hold the seat edges and lean back half as far.',
  },
  'forearm-plank': {
    name: 'Forearm Plank',
    aliases: ['plank', 'elbow plank', 'front plank'],
    steps: [
      'Lie on your front with your elbows under your shoulders and your toes tucked.',
      'Lift your hips and knees until your head, hips and heels line up.',
      'Hold for up to 20 seconds, breathing steadily.',
      'Lower your knees first, then rest.',
    ],
    formTips: ['Keep your hips level with your shoulders.', 'Push the floor away and tighten your buttocks.'],
    cautions: [
      'Put your knees down if your back or shoulders hurt; stop if pain spreads down a leg.',
      'Keep breathing throughout, especially with high blood pressure.',
      'Leave this out in pregnancy, and after giving birth if your tummy bulges or your pelvis feels heavy.',
    ],
    smallerVersion: 'Leave your knees on the mat and hold for 10 seconds.',
  },
  'side-plank': {
    name: 'Side Plank',
    aliases: ['full side plank', 'side bridge'],
    steps: [
      'Lie on your right side, on your forearm, with straight legs and your top foot in front.',
      'Put your left hand on your hip, then lift until head, hips and feet line up.',
      'Hold for 10 seconds, then lower and rest for 3.',
      'Repeat, then roll over and change sides.',
    ],
    formTips: [
      'Push the floor away and keep your hips high.',
      'Keep your elbow under your shoulder and your chest facing forward.',
    ],
    cautions: [
      'Lower down if your shoulder or back hurts; stop if pain spreads down a leg.',
      'During or after pregnancy, stop if your tummy bulges or your pelvis hurts.',
      'Skip this after a hip replacement, as the top leg crosses in front.',
    ],
    smallerVersion: 'Bend your lower knee and leave it on the mat.',
  },
  'bear-hold': {
    name: 'Knee Hover on All Fours',
    aliases: ['bear plank', 'bear hold', 'knee hover'],
    steps: [
      'Start on all fours with your toes tucked and your back level.',
      'Lift both knees just off the mat.',
      'Hold for 8 seconds, taking small, steady breaths.',
      'Lower your knees softly and rest for 3 seconds.',
    ],
    formTips: ['Keep your knees low and your back flat.', 'Spread your fingers, and feel your tummy and thighs work.'],
    cautions: [
      'Come down if your wrists, shoulders or knees hurt, and keep padding under your knees.',
      'During or after pregnancy, stop for pelvic heaviness, leaking or a bulging tummy.',
      'After a hip or knee replacement, ask your care team before going onto all fours.',
    ],
    smallerVersion: 'Press into your hands and toes without lifting your knees.',
  },
  'plank-shoulder-tap': {
    name: 'Plank Shoulder Taps',
    aliases: ['shoulder taps', 'high plank taps'],
    steps: [
      'From all fours, step back to a straight-arm plank with your feet wide.',
      'Touch your right hand to your left shoulder, then put it down.',
      'Touch your left hand to your right shoulder.',
      'Keep alternating, about 2 seconds for each tap.',
    ],
    formTips: ['Keep your hips from rocking.', 'Wider feet make you steadier; breathe out with each tap.'],
    cautions: [
      'Stop if a wrist or shoulder hurts while it carries your weight.',
      'Rest if your lower back sags or aches; stop if pain spreads down a leg.',
      'Skip this in pregnancy, and after giving birth if your tummy bulges.',
    ],
    smallerVersion: 'Tap your shoulders with your knees on the mat.',
  },
};
