import type { ExerciseTextById } from '@/catalogue/catalogueText';

export const cardio: ExerciseTextById = {
  'seated-march': {
    name: 'Seated March',
    aliases: ['chair march', 'seated knee lifts'],
    steps: [
      'Sit tall, away from the backrest.',
      'Lift one foot a little, then put it down and lift the other.',
      'March at about one step a second, swinging the opposite bent arm.',
    ],
    formTips: ['Stay tall and set each foot down softly.', 'Keep to a pace at which you can talk.'],
    cautions: [
      'Lift lower if your hip or groin pinches.',
      'After a hip replacement, ask your care team first and keep your knees below hip height.',
    ],
    smallerVersion: 'Lift only your heels in turn, with your hands on your lap.',
  },
  'seated-punch': {
    name: 'Seated Punches',
    aliases: ['chair boxing', 'seated boxing'],
    steps: [
      'Sit tall with loose fists in front of your chest.',
      'Punch one arm forward at chest height, then draw it back.',
      'Alternate arms at about one punch a second.',
    ],
    formTips: ['Stop each punch before your elbow locks.', 'Breathe out as you punch, with your shoulders low.'],
    cautions: ['If a shoulder hurts, punch lower and more slowly.'],
    smallerVersion: 'Reach forward slowly at waist height, only halfway.',
  },
  'march-in-place': {
    name: 'March on the Spot',
    aliases: ['marching in place', 'walking on the spot', 'indoor walking'],
    steps: [
      'Stand tall with your feet hip-width apart.',
      'Lift each foot in turn, at an easy walking pace.',
      'Swing the opposite bent arm with each step.',
      'Slow down gradually before you stop.',
    ],
    formTips: ['Land softly and look straight ahead.', 'You should feel warmer but still be able to talk.'],
    cautions: ['March beside a wall or worktop if you are unsteady, and avoid slippery socks.'],
    smallerVersion: 'Hold a worktop and lift your feet just clear of the floor.',
  },
  'step-touch': {
    name: 'Side Step and Tap',
    aliases: ['step touch', 'side to side steps'],
    steps: [
      'Stand tall and step to the right, opening your arms low to the sides.',
      'Tap your left toes beside your right foot as your arms close.',
      'Step left and tap your right toes, and keep an easy rhythm.',
    ],
    formTips: ['Keep your knees soft and your steps light.', 'Lift your feet rather than dragging them.'],
    cautions: ['Clear the floor on both sides, and stay within reach of a fixed support.'],
    smallerVersion: 'Take narrow steps with your hands on a worktop.',
  },
  'heel-dig': {
    name: 'Heel Digs with Arm Curls',
    aliases: ['heel digs', 'heel taps'],
    steps: [
      'Stand with your knees soft and your arms by your sides.',
      'Touch your right heel to the floor ahead, toes up, as you curl both fists to your shoulders.',
      'Step back and lower your arms.',
      'Touch your left heel forward, and keep alternating.',
    ],
    formTips: [
      'Keep your weight over your standing foot.',
      'Tap your heel lightly, with your elbows close to your sides.',
    ],
    cautions: ['Stay near a wall on a non-slip floor, and hold it if you feel unsteady.'],
    smallerVersion: 'Leave out the arms and tap your heel close to you.',
  },
  'step-jack': {
    name: 'No-Jump Jacks',
    aliases: ['step jacks', 'low impact jumping jacks', 'half jacks'],
    steps: [
      'Stand with your feet together and your arms by your sides.',
      'Tap your right foot out to the side as both arms sweep overhead.',
      'Bring your foot and arms back in.',
      'Tap to the left, and continue from side to side.',
    ],
    formTips: ['Always keep one foot on the floor.', 'Keep your standing knee soft and your breathing even.'],
    cautions: [
      'If your shoulders hurt, lift your arms only to a comfortable height.',
      'Make room for your arms and feet, with a fixed support nearby.',
    ],
    smallerVersion: 'Tap closer to you and raise your arms only to waist height.',
  },
  'cross-knee-lift': {
    name: 'Opposite Hand to Knee',
    aliases: ['cross crawl', 'standing cross crunch', 'knee lifts'],
    steps: [
      'Stand tall with your hands at shoulder height.',
      'Lift your right knee to hip level and touch it with your left hand, turning slightly.',
      'Put your foot down.',
      'Touch your left knee with your right hand, and keep alternating.',
    ],
    formTips: ['Bring your knee up rather than your chest down.', 'Breathe out each time you touch.'],
    cautions: [
      'Stay within reach of a wall, and lift lower if you wobble.',
      'With osteoporosis or a hip replacement, keep your knee low and leave out the turn.',
      'Stop if your back hurts or pain spreads into a leg.',
    ],
    smallerVersion: 'Lift your knee halfway and touch your thigh instead.',
  },
  'shadow-boxing': {
    name: 'Shadow Boxing',
    aliases: ['air punches', 'cardio boxing'],
    steps: [
      'Stand with your feet wider than your hips, knees soft and fists by your chin.',
      'Punch across your body with your right arm, turning slightly and pivoting your right heel.',
      'Draw it back, then punch with your left arm, pivoting your left heel.',
      'Continue at about one punch a second.',
    ],
    formTips: ['Let your heel turn with each punch.', 'Keep your elbows slightly bent, and breathe out as you punch.'],
    cautions: [
      'With osteoporosis or back pain, punch straight ahead without twisting; stop if pain spreads down a leg.',
      'Punch lower and more softly if a shoulder hurts.',
    ],
    smallerVersion: 'Face forward and make slow, short punches.',
  },
  'skater-step': {
    name: 'Skater Steps',
    aliases: ['low impact skaters', 'speed skaters'],
    steps: [
      'Take a wide step to the right and bend that knee a little.',
      'Tap your left toes diagonally behind you, swinging both arms to the right.',
      'Step to the left and tap your right toes behind.',
      'Keep moving from side to side without hopping.',
    ],
    formTips: ['Keep your bent knee over your foot.', 'Sit your hips back slightly and keep your chest lifted.'],
    cautions: [
      'Step less wide and bend less if your knees hurt.',
      'Use a clear floor that grips, with a fixed support close by.',
      'After a hip replacement, tap beside your foot rather than crossing behind.',
    ],
    smallerVersion: 'Take smaller steps and tap next to your standing foot.',
  },
  'jumping-jack': {
    name: 'Jumping Jacks',
    aliases: ['star jumps', 'jacks'],
    steps: [
      'Stand with your feet together and your arms down.',
      'Jump your feet wider than your shoulders as your arms sweep overhead.',
      'Jump them together as your arms come down.',
      'Continue at a steady pace.',
    ],
    formTips: ['Land quietly on soft knees.', 'Keep the jumps low and your breathing regular.'],
    cautions: [
      'Do not jump with osteoporosis, a joint replacement, in pregnancy or within 3 months of giving birth.',
      'Step instead if your knees or back hurt or you leak urine; if your shoulders hurt, raise your arms less.',
      'Wear supportive shoes on a clear, non-slip floor, with a wall nearby.',
    ],
    smallerVersion: 'Step one foot out at a time instead of jumping.',
  },
  'high-knee-jog': {
    name: 'High-Knee Jog',
    aliases: ['high knees', 'running on the spot', 'jogging in place'],
    steps: [
      'Stand tall and begin jogging lightly on the spot.',
      'Lift each knee towards hip height, pumping the opposite arm.',
      'Land softly on the front of your foot.',
      'Slow to a march before you stop.',
    ],
    formTips: ['Stay upright, with quick, quiet steps.', 'Slow down if you cannot say a few words.'],
    cautions: [
      'March instead with osteoporosis, a joint replacement, in pregnancy or within 3 months of giving birth.',
      'Stop jogging if your knees or back hurt, or you notice leaking or pelvic heaviness.',
      'Jog in shoes that grip, on a clear floor near a fixed support.',
    ],
    smallerVersion: 'March briskly with your knees at a comfortable height.',
  },
  'mountain-climber': {
    name: 'Slow Mountain Climbers',
    aliases: ['mountain climbers', 'plank knee drives'],
    steps: [
      'Start on all fours and step back to a straight-arm plank.',
      'Draw your right knee towards your chest, then step it back.',
      'Do the same with your left knee.',
      'Alternate slowly, always keeping one foot on the mat.',
    ],
    formTips: [
      'Keep your hips at shoulder height.',
      'Keep your hands under your shoulders, and breathe out as your knee comes in.',
    ],
    cautions: [
      'If your wrists or shoulders hurt, put your hands on a fixed desk.',
      'Rest if your back sags or aches; stop if pain spreads down a leg.',
      'Skip this with a hip replacement, in pregnancy or if your tummy bulges after giving birth.',
    ],
    smallerVersion: 'Lean on a fixed worktop and lift each knee halfway.',
  },
  'squat-jump': {
    name: 'Small Squat Jumps',
    aliases: ['jump squats', 'squat jumps'],
    steps: [
      'Stand with your feet shoulder-width apart, then dip into a half squat with your arms back.',
      'Swing your arms forward and make a small jump.',
      'Land softly with your knees bent.',
      'Stand tall and get steady before the next jump.',
    ],
    formTips: [
      'Land quietly, with your knees over your toes.',
      'A low jump is enough; allow about 3 seconds for each.',
    ],
    cautions: [
      'Skip jumping with osteoporosis, a joint replacement, in pregnancy or for at least 3 months after giving birth.',
      'Stop if landing hurts your knees or back, or causes leaking.',
      'Jump on a firm, clear floor in supportive shoes, with a wall in reach.',
    ],
    smallerVersion: 'Rise onto your toes instead of leaving the floor.',
  },
};
