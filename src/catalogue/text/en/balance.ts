import type { ExerciseTextById } from '@/catalogue/catalogueText';

export const balance: ExerciseTextById = {
  'seated-side-reach': {
    name: 'Seated Sideways Reach',
    aliases: ['seated balance', 'seated weight shift'],
    steps: [
      'Sit with your feet flat and wide, holding the seat with your left hand.',
      'Reach your right arm out at shoulder height and shift your body a little to the right.',
      'Return to upright.',
      'Hold the seat with your right hand and reach left, then keep alternating.',
    ],
    formTips: ['Keep both feet pressed into the floor.', 'Use your waist to bring yourself back to the middle.'],
    cautions: [
      'Use a chair that cannot tip, and reach only as far as you can easily return.',
      'Reach lower if shoulder height is painful.',
    ],
    smallerVersion: 'Keep your hands on your thighs and shift your weight from one buttock to the other.',
  },
  'side-weight-shift': {
    name: 'Side-to-Side Weight Shift',
    aliases: ['weight shifting', 'side sway'],
    steps: [
      'Stand with your hands on a steady desk and your feet wider than your hips.',
      'Move your body over your right foot, taking 2 seconds.',
      'Pause there for 2 seconds.',
      'Move over your left foot, and continue from side to side.',
    ],
    formTips: ['Stay upright, with both feet on the floor.', 'Notice the pressure moving from one sole to the other.'],
    cautions: [
      'Hold a desk that cannot move, and wear shoes that grip.',
      'If you feel dizzy or unsteady, stop and sit down.',
    ],
    smallerVersion: 'Shift only halfway towards each foot, holding on firmly.',
  },
  'feet-together-stand': {
    name: 'Feet-Together Stand',
    aliases: ['narrow stance', 'Romberg stance'],
    steps: [
      'Stand with both hands on a steady desk and step your feet together.',
      'Look ahead and lift your hands just above the desk.',
      'Balance for 10 seconds.',
      'Put your hands down and step your feet apart to rest.',
    ],
    formTips: ['Look at one fixed point ahead of you.', 'A little swaying is normal; keep your knees soft.'],
    cautions: [
      'Keep your eyes open, and hold the desk as soon as you feel unsteady.',
      'After a recent fall, get an assessment first and have someone with you.',
    ],
    smallerVersion: 'Leave your hands on the desk and a small gap between your feet.',
  },
  'heel-to-toe-stand': {
    name: 'Heel-to-Toe Stand',
    aliases: ['tandem stance', 'tandem stand'],
    steps: [
      'Stand side-on with one hand on the wall.',
      'Place your right foot directly in front of your left, heel touching toes.',
      'Look ahead and hold for 10 seconds.',
      'Step your feet hip-width apart, and repeat.',
      'Change sides, putting your left foot in front.',
    ],
    formTips: ['Share your weight between both feet.', 'Stand tall and let your ankles make small corrections.'],
    cautions: [
      'Keep your hand on the wall, and step your feet apart if you start to tip.',
      'If you are new to balance practice or have fallen recently, have someone beside you.',
    ],
    smallerVersion: 'Place your front foot half a step ahead and slightly to the side.',
  },
  'one-leg-stand': {
    name: 'Supported One-Leg Stand',
    aliases: ['single leg balance', 'single leg stand', 'flamingo stand'],
    steps: [
      'Face the wall with your fingertips on it.',
      'Stand on your right leg, knee soft, and lift your left foot a little.',
      'Hold for 10 seconds, then put it down and repeat.',
      'Change sides and stand on your left leg.',
    ],
    formTips: [
      'Keep your hips level and look straight ahead.',
      'Spread the toes of your standing foot, and keep breathing.',
    ],
    cautions: [
      'Put your foot down whenever you wobble, and keep your eyes open.',
      'Practise on a clear, firm floor without slippery socks.',
      'After a recent fall, ask a doctor or physiotherapist before standing on one leg.',
    ],
    smallerVersion: 'Use both palms on the wall and leave the toes of your lifted foot touching the floor.',
  },
  'sideways-walk': {
    name: 'Sideways Walk',
    aliases: ['side stepping', 'sideways walking'],
    steps: [
      'Face the wall with your fingertips on it and your knees soft.',
      'Step to the right, then bring your left foot in beside it.',
      'Take three slow steps this way, about 2 seconds each.',
      'Take three steps back to the left.',
    ],
    formTips: ['Lift each foot clear, with your toes facing forward.', 'Keep your hips level and your eyes ahead.'],
    cautions: [
      'Move rugs and cables out of the way, and stay in touch with the wall.',
      'Pause with your feet apart if you feel unsteady.',
    ],
    smallerVersion: 'Take one small step each way with both palms on the wall.',
  },
  'heel-to-toe-walk': {
    name: 'Heel-to-Toe Walk',
    aliases: ['tandem walk', 'tightrope walk'],
    steps: [
      'Stand beside a wall with your fingertips on it.',
      'Step forward so that your heel touches the toes of your other foot.',
      'Take five steps along one line, about 2 seconds each.',
      'Turn towards the wall in small steps, change hands and come back.',
    ],
    formTips: ['Look ahead rather than at your feet.', 'Get steady on each step before you take the next.'],
    cautions: [
      'Clear your path and keep touching the wall; step wide if you lose your balance.',
      'If you have fallen recently, get advice first and do not practise alone.',
    ],
    smallerVersion: 'Leave a gap between your feet and walk on two lines instead of one.',
  },
  'backward-walk': {
    name: 'Backward Walk',
    aliases: ['walking backwards', 'reverse walking'],
    steps: [
      'Check the floor behind you, then stand beside the wall with one hand on it.',
      'Take four short, slow steps backwards, toes landing before your heel.',
      'Walk forward to where you started, and repeat.',
    ],
    formTips: ['Toes down first, then roll onto your heel.', 'Stay upright rather than leaning back.'],
    cautions: [
      'Make sure no rugs, pets or furniture are behind you, and keep your hand on the wall.',
      'If you are unsteady on your feet, have someone with you.',
    ],
    smallerVersion: 'Take just one step back and one step forward.',
  },
  'toe-walk': {
    name: 'Tiptoe Walk',
    aliases: ['toe walking', 'walking on tiptoes'],
    steps: [
      'Stand beside the wall, one hand on it, and rise onto the balls of your feet.',
      'Take six short steps forward, about one a second.',
      'Lower your heels and turn towards the wall to face the other way.',
      'Change hands, rise again and walk back.',
    ],
    formTips: [
      'Stay tall and keep your steps short.',
      'Feel your calves working, with your weight over your big toes.',
    ],
    cautions: [
      'Use the wall all the way along a clear floor, and lower your heels before turning.',
      'Stop if your calf, heel or the ball of your foot hurts.',
    ],
    smallerVersion: 'Lift your heels only slightly and take three steps.',
  },
  'heel-walk': {
    name: 'Heel Walk',
    aliases: ['heel walking', 'walking on heels'],
    steps: [
      'Stand beside the wall, one hand on it, and lift the fronts of both feet.',
      'Take six short steps on your heels, about one a second.',
      'Lower your toes and turn towards the wall until you face back.',
      'Change hands, lift your toes and return.',
    ],
    formTips: ['Keep your hips under you and your toes up.', 'Place each heel softly, and feel your shins working.'],
    cautions: [
      'Keep your hand on the wall, and put your toes down if you start tipping backwards.',
      'Wear shoes that grip, and skip this if your heels are painful.',
    ],
    smallerVersion: 'Stay on the spot and lift the toes of one foot, then the other.',
  },
  'grapevine-step': {
    name: 'Crossover Side Steps',
    aliases: ['grapevine', 'crossover steps', 'cross steps'],
    steps: [
      'Face the wall with your fingertips on it.',
      'Cross your right foot in front of your left, then step your left foot out beside it.',
      'Do this three times, moving slowly to the left.',
      'Return to the right, crossing your left foot in front.',
    ],
    formTips: ['Leave space so that your feet do not catch.', 'Keep your chest facing the wall.'],
    cautions: [
      'Crossing your feet can trip you, so keep touching the wall on a clear floor.',
      'After a hip replacement, step sideways without crossing your legs.',
    ],
    smallerVersion: 'Step sideways and bring your feet together instead of crossing them.',
  },
  'clock-tap': {
    name: 'Clock Taps',
    aliases: ['clock reach', 'three-way toe taps', 'star taps'],
    steps: [
      'Stand side-on with your right hand on the wall and your right knee soft.',
      'Tap your left toes in front, to the side and behind you.',
      'Return to the centre after each tap, about 2 seconds a tap.',
      'Repeat, then turn around and change legs.',
    ],
    formTips: ['Keep your weight on your standing leg.', 'Tap lightly, with your standing knee pointing forward.'],
    cautions: [
      'Stay in contact with the wall and clear the floor all around you.',
      'If your standing knee hurts, bend it less and tap closer.',
    ],
    smallerVersion: 'Tap close to your standing foot and rest on both feet between taps.',
  },
  'turn-on-the-spot': {
    name: 'Step-Around Turn',
    aliases: ['turning practice', '360 turn'],
    steps: [
      'Stand within reach of a steady desk.',
      'Turn a full circle in eight small steps, about one a second.',
      'Put a hand on the desk and pause for 3 seconds.',
      'Turn a full circle the other way.',
    ],
    formTips: ['Lift each foot rather than twisting on it.', 'Keep your feet apart so that they never cross.'],
    cautions: [
      'If you feel dizzy, hold the desk and sit down when you can.',
      'Turn on a firm floor with no rugs, and have company if you are unsteady.',
    ],
    smallerVersion: 'Make a quarter turn each way with one hand on the desk.',
  },
  'head-turn-stand': {
    name: 'Narrow Stand with Head Turns',
    aliases: ['balance with head turns', 'standing head turns'],
    steps: [
      'Face the wall with your fingertips on it and your feet together.',
      'Turn your head halfway to the right over 3 seconds.',
      'Turn it to the left just as slowly.',
      'Continue from side to side with your eyes open.',
    ],
    formTips: [
      'Keep your body still while your head turns.',
      'Keep your chin level and let your gaze travel with your head.',
    ],
    cautions: [
      'Stop and hold the wall if you feel dizzy; with vertigo, ask a doctor first.',
      'Turn less if your neck hurts, and stop if an arm tingles.',
    ],
    smallerVersion: 'Stand with your feet hip-width apart and make smaller turns.',
  },
  'forward-step-and-return': {
    name: 'Step Forward and Push Back',
    aliases: ['forward step', 'mini lunge', 'stepping practice'],
    steps: [
      'Stand side-on, resting one hand on the wall.',
      'Step forward heel first, and take your weight on a slightly bent knee for 2 seconds.',
      'Push back to standing.',
      'Step with your other leg, and keep alternating.',
    ],
    formTips: ['Land softly, then push back firmly.', 'Keep your body upright and your feet hip-width apart.'],
    cautions: [
      'Keep your hand on the wall and the floor ahead of you clear.',
      'Shorten your step if your front knee hurts.',
    ],
    smallerVersion: 'Take half a step and put only part of your weight on it.',
  },
  'backward-heel-to-toe-walk': {
    name: 'Backward Tightrope Walk',
    aliases: ['backward tandem walk', 'toe-to-heel walk'],
    steps: [
      'Check that your path is clear, and stand beside the wall with your fingertips on it.',
      'Step backwards so that your toes touch the heel of your other foot.',
      'Take five steps along one line, about 2 seconds each.',
      'Walk forward normally to the start.',
    ],
    formTips: ['Place your foot before you move your weight.', 'Keep your eyes ahead and your body tall.'],
    cautions: [
      'Keep touching the wall, and step out to the side if you wobble.',
      'Try this only when the forward heel-to-toe walk feels steady, and not after a recent fall.',
    ],
    smallerVersion: 'Step backwards with your feet slightly apart and your whole hand on the wall.',
  },
  'single-leg-hinge': {
    name: 'One-Leg Tip Forward',
    aliases: ['single leg deadlift', 'single leg hip hinge'],
    steps: [
      'Stand side-on with your right hand on the wall and your right knee soft.',
      'Tip forward from your hips over 3 seconds as your left leg rises behind you.',
      'Stop before your body is level with the floor, then return to upright.',
      'Repeat, then face the other way and change legs.',
    ],
    formTips: [
      'Move your body and back leg as one line.',
      'Point your lifted toes at the floor to keep your hips level.',
    ],
    cautions: [
      'Keep your hand on the wall, with clear space in front and behind.',
      'Tip less if your back aches, and stop if pain spreads down a leg.',
      'With osteoporosis or a hip replacement, ask your care team before tipping forward.',
    ],
    smallerVersion: 'Leave your back toes on the floor and tip half as far.',
  },
};
