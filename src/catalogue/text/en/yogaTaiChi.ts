import type { ExerciseTextById } from '@/catalogue/catalogueText';

export const yogaTaiChi: ExerciseTextById = {
  'tai-chi-rise-and-sink': {
    name: 'Tai Chi Rise and Sink',
    aliases: ['tai chi opening', 'qigong', 'raising the arms'],
    steps: [
      'Stand with your feet shoulder-width apart and your arms relaxed.',
      'Raise both arms forward to shoulder height over 4 seconds, wrists loose.',
      'Press your palms down to hip height over 4 seconds, bending your knees slightly.',
      'Straighten your knees as your arms rise again.',
    ],
    formTips: ['Breathe in as you rise, out as you sink.', 'Move as if through water, with your shoulders low.'],
    cautions: ['If your knees hurt, keep them almost straight and move only your arms.'],
    smallerVersion: 'Sit on a chair and raise your arms only to chest height.',
  },
  'cloud-hands': {
    name: 'Cloud Hands',
    aliases: ['wave hands like clouds', 'tai chi cloud hands'],
    steps: [
      'Stand with your feet wide and your knees soft.',
      'Shift and turn gently right, right palm passing your face and left palm passing your navel.',
      'Raise your left hand and lower your right.',
      'Shift and turn to the left, and continue at about 4 seconds each way.',
    ],
    formTips: ['Let your waist carry your hands across.', 'Follow your upper hand with your eyes, breathing slowly.'],
    cautions: [
      'Keep your knees pointing over your toes, and bend less if they hurt.',
      'Stand near a fixed support, and look straight ahead if you feel dizzy.',
      'With osteoporosis, keep the turn of your waist small.',
    ],
    smallerVersion: 'Keep your feet closer and make small hand circles with little turning.',
  },
  'child-pose': {
    name: "Child's Pose",
    aliases: ['balasana', 'child pose', 'kneeling back stretch'],
    steps: [
      'Start on all fours with your knees apart and your big toes together.',
      'Sit your hips back towards your heels over 4 seconds.',
      'Rest with your arms long and your forehead lowered.',
      'Come back up to all fours slowly.',
    ],
    formTips: ['Breathe slowly into your back.', 'Your hips need not reach your heels; a cushion can fill the gap.'],
    cautions: [
      'Skip this with glaucoma, osteoporosis, or a hip or knee replacement.',
      'If your knees hurt, keep your hips higher; if your shoulders hurt, bend your arms.',
      'Come up if your back hurts or pain spreads down a leg.',
    ],
    smallerVersion: 'Sit back only halfway and rest your forearms and head on cushions.',
  },
  'sphinx-pose': {
    name: 'Sphinx Pose',
    aliases: ['prone on elbows', 'sphinx stretch'],
    steps: [
      'Lie on your front with your legs long and relaxed.',
      'Prop yourself on your forearms, elbows just ahead of your shoulders.',
      'Hold with your pelvis down and your neck in line with your spine.',
      'Lower your chest gently to finish.',
    ],
    formTips: [
      'Draw your chest forward and your shoulders down.',
      'Look at the floor just ahead, and let your tummy soften as you breathe.',
    ],
    cautions: [
      'Come down if your lower back pinches or pain spreads into a leg.',
      'Slide your elbows further forward if your shoulders ache.',
      'Leave out lying on your front during pregnancy.',
    ],
    smallerVersion: 'Stay lower, with a pillow under your chest.',
  },
  'reclined-butterfly': {
    name: 'Reclined Butterfly',
    aliases: ['supta baddha konasana', 'lying butterfly', 'reclining bound angle'],
    steps: [
      'Lie on your back with your knees bent, then bring your soles together.',
      'Let both knees sink outwards, about halfway to the floor.',
      'Rest your hands on your tummy and breathe slowly.',
      'Use your hands to bring your knees back together.',
    ],
    formTips: ['Let the weight of your legs do the stretching.', 'Feel a mild stretch in your inner thighs.'],
    cautions: [
      'If your knees or groin hurt, move your feet further away or come out of the pose.',
      'After a hip replacement, ask your care team before opening your knees.',
      'After 16 weeks of pregnancy, recline on pillows, and stop if your pelvis hurts.',
    ],
    smallerVersion: 'Support each thigh on a cushion.',
  },
  'lying-twist': {
    name: 'Lying Twist',
    aliases: ['supine twist', 'spinal twist', 'lower back twist'],
    steps: [
      'Lie on your back with your left leg long and your right arm out to the side.',
      'Bend your right knee and lift it above your hip.',
      'Guide it about halfway across your body with your left hand, and hold.',
      'Return to the centre and change sides.',
    ],
    formTips: [
      'Keep both shoulders on the mat.',
      'Soften as you breathe out, without pressing your knee to the floor.',
    ],
    cautions: [
      'Skip this twist with osteoporosis, a hip replacement or in pregnancy.',
      'Twist less if your back hurts, and stop if pain spreads down a leg.',
      'If your outstretched shoulder pulls, rest that hand on your ribs.',
    ],
    smallerVersion: 'Keep both feet on the mat and tip your knees onto a cushion.',
  },
  'warrior-two': {
    name: 'Warrior Two',
    aliases: ['warrior 2', 'warrior pose', 'virabhadrasana'],
    steps: [
      'Stand with your feet wide apart and turn your right foot out to the side.',
      'Bend your right knee until it is above your ankle.',
      'Stretch your arms out at shoulder height, look past your right hand and hold.',
      'Straighten your knee, lower your arms and change sides.',
    ],
    formTips: [
      'Keep your front knee in line with your toes.',
      'Keep your body upright between your feet, with your shoulders relaxed.',
    ],
    cautions: [
      'Bend less if your knee hurts; after a hip replacement, ask your care team first.',
      'Use a non-slip floor with a wall within reach.',
      'Put your hands on your hips if your shoulders ache.',
    ],
    smallerVersion: 'Bring your feet closer together and bend your knee only slightly.',
  },
  'tree-pose': {
    name: 'Tree Pose by a Wall',
    aliases: ['tree pose', 'vrksasana', 'yoga balance'],
    steps: [
      'Stand side-on with your right fingertips on the wall, weight on your right leg.',
      'Turn your left knee out and rest that sole on your inner calf.',
      'Bring your left hand to your chest and hold.',
      'Lower your foot, turn around and change sides.',
    ],
    formTips: ['Rest your gaze on one still point.', 'Press your foot and calf gently together, and grow tall.'],
    cautions: [
      'Keep your fingertips on the wall, and step down if you sway.',
      'Place your foot below the knee, never against it.',
      'After a hip replacement, check with your care team before turning your knee out.',
    ],
    smallerVersion: 'Leave your toes on the floor with your heel against your ankle.',
  },
  'downward-dog': {
    name: 'Downward Dog',
    aliases: ['downward-facing dog', 'down dog', 'adho mukha svanasana'],
    steps: [
      'Start on all fours and tuck your toes under.',
      'Lift your hips up and back into an upside-down V.',
      'Hold for 15 seconds, knees slightly bent and heels reaching down.',
      'Lower your knees to the mat and rest.',
    ],
    formTips: [
      'Bend your knees to keep your back long.',
      'Spread your fingers and press evenly; your heels need not touch the mat.',
    ],
    cautions: [
      'Skip this with glaucoma, uncontrolled high blood pressure or a hip replacement; come down if dizzy.',
      'Lower your knees if your wrists or shoulders hurt.',
      'With osteoporosis or back pain, do not round your back; stop if pain spreads down a leg.',
    ],
    smallerVersion: 'Put your hands on a fixed desk, keeping your head above your heart.',
  },
};
