import type { ExerciseTextById } from '@/catalogue/catalogueText';

export const breathingRelaxation: ExerciseTextById = {
  'belly-breathing': {
    name: 'Belly Breathing',
    aliases: ['diaphragmatic breathing', 'abdominal breathing', 'deep breathing'],
    steps: [
      'Lie on your back, knees bent, with one hand on your chest and one on your tummy.',
      'Breathe in through your nose so that your lower hand rises.',
      'Breathe out slowly and feel it fall.',
      'Continue at your own easy pace.',
    ],
    formTips: [
      'Let your tummy rise while your chest stays quiet.',
      'The breaths can be small; there is no need to fill your lungs.',
    ],
    cautions: [
      'If you feel light-headed, return to your normal breathing.',
      'After 16 weeks of pregnancy, breathe this way sitting up or on your side.',
      'After a hip replacement, lie on a firm bed or stay seated.',
    ],
    smallerVersion: 'Just notice your hand moving, without changing your breath.',
  },
  'long-exhale-breathing': {
    name: 'Long Out-Breath',
    aliases: ['pursed lip breathing', 'calming breath', 'slow exhale'],
    steps: [
      'Sit with your back supported and your shoulders relaxed.',
      'Breathe in through your nose for about 3 seconds.',
      'Breathe out through softly pursed lips for about 6 seconds.',
      'Begin the next breath without pausing.',
    ],
    formTips: ['Breathe out gently, as if cooling soup.', 'Shorten the count rather than straining to finish it.'],
    cautions: ['Go back to your usual breathing if you feel light-headed or short of air.'],
    smallerVersion: 'Breathe in for 2 seconds and out for 3.',
  },
  'side-rib-breathing': {
    name: 'Wide Rib Breathing',
    aliases: ['lateral breathing', 'rib cage breathing', 'Pilates breathing'],
    steps: [
      'Sit tall and wrap your hands around your lower ribs.',
      'Breathe in and feel your ribs widen into your hands.',
      'Breathe out and feel them narrow.',
      'Carry on with slow, comfortable breaths.',
    ],
    formTips: ['Breathe wide, keeping your shoulders low.', 'Keep your hands light so that your ribs can move.'],
    cautions: [
      'Breathe normally again if you become light-headed.',
      'If breathing in causes chest pain, stop and get medical help.',
    ],
    smallerVersion: 'Rest your hands on your lap and take ordinary breaths between the wide ones.',
  },
  'tense-and-release': {
    name: 'Tense and Release',
    aliases: ['progressive muscle relaxation', 'PMR'],
    steps: [
      'Lie comfortably on your back with your arms by your sides.',
      'Lightly tighten your feet for 5 seconds, then let them go loose for 10.',
      'Do the same with your thighs, then your hands, then your shoulders.',
      'Rest and notice how your body feels.',
    ],
    formTips: ['Tighten lightly, and keep breathing as you do.', 'Let go on an out-breath and notice the difference.'],
    cautions: [
      'Leave out any part that is injured or tends to cramp.',
      'After 16 weeks of pregnancy, lie on your side for this.',
      'After a hip replacement, lie on a firm bed or stay seated.',
    ],
    smallerVersion: 'Tighten and release only your hands.',
  },
  'body-scan': {
    name: 'Resting Body Scan',
    aliases: ['body scan meditation', 'mindfulness', 'savasana'],
    steps: [
      'Lie comfortably on your back with your eyes closed or lowered.',
      'Notice your feet, and let them rest heavily.',
      'Move your attention slowly through your legs, back, arms and shoulders to your face.',
      'Open your eyes, and roll onto your side before getting up.',
    ],
    formTips: [
      'When your mind wanders, gently bring it back.',
      'You need not change anything; a pillow under your knees may feel good.',
    ],
    cautions: [
      'If focusing on your body makes you anxious, open your eyes and look around the room.',
      'After 16 weeks of pregnancy, rest on your side with a pillow between your knees.',
      'After a hip replacement, rest on a bed, and ask your care team before lying on your side.',
    ],
    smallerVersion: 'Notice only your feet and hands for a few breaths.',
  },
  'distance-gaze': {
    name: 'Look Into the Distance',
    aliases: ['20-20-20 rule', 'eye break', 'screen break'],
    steps: [
      'Sit comfortably and look away from your screen.',
      'Choose something far across the room or outside a window.',
      'Rest your eyes on it for at least 20 seconds, blinking slowly.',
    ],
    formTips: ['Close your eyelids fully with each blink.', 'Let your forehead relax rather than squinting.'],
    cautions: [
      'Never look at the sun or a bright light.',
      'Get medical advice promptly for eye pain or a sudden change in your sight.',
    ],
    smallerVersion: 'Close your eyes for a few breaths, then glance across the room.',
  },
  'eye-palming': {
    name: 'Palms Over the Eyes',
    aliases: ['eye palming', 'eye relaxation', 'tired eyes'],
    steps: [
      'Sit at a desk and rub your palms together until they are warm.',
      'Rest your elbows on the desk and close your eyes.',
      'Cup your hands over your eyes and breathe slowly.',
      'Lower your hands and open your eyes gradually.',
    ],
    formTips: ['Rest your hands on the bones around your eyes.', 'Let your jaw and shoulders soften in the dark.'],
    cautions: [
      'Use clean hands, take off your glasses and never press on your eyes.',
      'With an eye infection or recent eye surgery, keep your hands away and just close your eyes.',
    ],
    smallerVersion: 'Simply close your eyes, with your hands on your lap.',
  },
  'jaw-release': {
    name: 'Jaw Release',
    aliases: ['jaw relaxation', 'TMJ exercise', 'unclench jaw'],
    steps: [
      'Sit tall and rest the tip of your tongue behind your upper front teeth.',
      "Let your jaw open by one finger's width over 3 seconds.",
      'Close your lips, leaving your teeth slightly apart.',
      'Take an easy breath and repeat.',
    ],
    formTips: ['Let your jaw drop rather than pulling it open.', 'Keep your cheeks and forehead soft.'],
    cautions: ['Stop if your jaw hurts or catches, and see a dentist or doctor if it locks.'],
    smallerVersion: 'Keep your lips closed and just let your teeth part.',
  },
  'arm-sweep-breathing': {
    name: 'Deep Breath with Arm Sweep',
    aliases: ['deep breath with arms', 'sun breath'],
    steps: [
      'Sit tall with your arms hanging by your sides.',
      'Breathe in for 4 seconds, sweeping your arms out and up to a wide V, palms up.',
      'Turn your palms down and lower your arms as you breathe out for 5 seconds.',
    ],
    formTips: ['Let your breath set the pace of your arms.', 'Keep your neck long as your arms rise.'],
    cautions: [
      'Raise your arms only as high as your shoulders comfortably allow.',
      'If you feel light-headed, rest your arms and breathe normally.',
    ],
    smallerVersion: 'Lift your hands only to chest height, with your elbows bent.',
  },
  'shake-out': {
    name: 'Arm Shake-Out',
    aliases: ['hand shake-out', 'shaking exercise'],
    steps: [
      'Stand with your feet hip-width apart and your knees soft.',
      'Shake your hands and forearms loosely for 5 seconds, raising them to chest height and lowering them.',
      'Stand still for 3 seconds, then shake again.',
    ],
    formTips: [
      'Shake lightly, as if flicking off water.',
      'In the pause, let your shoulders drop and notice your hands.',
    ],
    cautions: ['If a wrist, elbow or shoulder is injured or swollen, leave that arm still.'],
    smallerVersion: 'Sit down and slowly wiggle your fingers.',
  },
  'legs-on-chair': {
    name: 'Rest with Legs on a Chair',
    aliases: ['legs up on a chair', '90-90 rest', 'leg elevation'],
    steps: [
      'Lie on your back with your hips close to a chair.',
      'Lift one leg at a time and rest both calves on the seat.',
      'Let your arms lie by your sides, palms up, and breathe slowly.',
      'Lower one leg at a time, then roll onto your side.',
    ],
    formTips: [
      'Let the chair take the whole weight of your legs.',
      'Keep your knees above your hips and let your back settle.',
    ],
    cautions: [
      'Sit up if you feel breathless, and get up slowly afterwards.',
      'With glaucoma, a heart condition or a hip replacement, ask your care team first.',
      'After 16 weeks of pregnancy, raise your feet while sitting instead.',
    ],
    smallerVersion: 'Rest your calves on a low pile of pillows.',
  },
  'legs-up-the-wall': {
    name: 'Legs Up the Wall',
    aliases: ['viparita karani', 'legs on the wall'],
    steps: [
      'Sit side-on near a wall, then lie back and turn so that your hips face it.',
      'With your buttocks a little way from the wall, raise one leg at a time onto it.',
      'Rest with your knees soft and your arms loose, breathing slowly.',
      'Bend your knees and roll onto your side before sitting up.',
    ],
    formTips: [
      'Let your heels rest heavily against the wall.',
      'Move further from the wall if the backs of your thighs pull.',
    ],
    cautions: [
      'Skip this with glaucoma or a hip replacement, and after 16 weeks of pregnancy.',
      'Come down if your back aches, or if pain or tingling spreads along a leg.',
      'With a heart condition or high blood pressure, ask a doctor first.',
    ],
    smallerVersion: 'Bend your knees and place your soles flat on the wall.',
  },
  'box-breathing': {
    name: 'Square Breathing',
    aliases: ['box breathing', 'four-square breathing'],
    steps: [
      'Sit comfortably and breathe in for an easy count of 3 or 4.',
      'Pause for the same count.',
      'Breathe out for the same count.',
      'Pause once more, then begin again.',
    ],
    formTips: ['Keep your throat relaxed during the pauses.', 'Choose a count that never leaves you short of air.'],
    cautions: [
      'Leave out the pauses in pregnancy or with a heart or lung condition.',
      'Return to normal breathing if you feel light-headed or anxious.',
    ],
    smallerVersion: 'Count to 2 and breathe in and out without the pauses.',
  },
};
