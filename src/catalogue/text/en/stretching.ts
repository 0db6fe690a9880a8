import type { ExerciseTextById } from '@/catalogue/catalogueText';

export const stretching: ExerciseTextById = {
  'side-neck-stretch': {
    name: 'Side Neck Stretch',
    aliases: ['upper trapezius stretch', 'ear to shoulder', 'neck tilt'],
    steps: [
      'Sit tall, holding the seat edge with your right hand, left hand on your thigh.',
      'Tilt your left ear towards your left shoulder, face looking forward.',
      'Hold a gentle stretch for about 15 seconds.',
      'Bring your head up slowly and change sides.',
    ],
    formTips: [
      'Keep both shoulders low as your head tilts.',
      'Feel it along the side of your neck; the weight of your head is enough.',
    ],
    cautions: ['Never pull on your head, and stop if you feel dizzy or an arm tingles.'],
    smallerVersion: 'Let go of the seat and tilt your head only halfway.',
  },
  'diagonal-neck-stretch': {
    name: 'Look-Down Neck Stretch',
    aliases: ['levator scapulae stretch', 'back of neck stretch'],
    steps: [
      'Sit upright and hold the seat edge with your right hand.',
      'Turn your head halfway to the left.',
      'Nod down to look towards your left hip, and hold for about 15 seconds.',
      'Lift your head, face forward and change sides.',
    ],
    formTips: ['Stay upright and lower only your head.', 'Feel it from the back of your neck to your shoulder blade.'],
    cautions: [
      'Let your head lower without pulling; come up if you notice dizziness or tingling.',
      'With osteoporosis, keep the nod small and your upper back straight.',
    ],
    smallerVersion: "Turn your head and lower your chin just a finger's width.",
  },
  'cross-body-shoulder-stretch': {
    name: 'Cross-Body Shoulder Stretch',
    aliases: ['shoulder stretch', 'arm across chest'],
    steps: [
      'Sit tall and bring your straight right arm across your chest, just below shoulder height.',
      'Hold it above the elbow with your left hand and draw it closer.',
      'Stay there for about 20 seconds, chest facing forward.',
      'Release and change arms.',
    ],
    formTips: [
      'Keep the stretching shoulder down, away from your ear.',
      'Feel it at the back of your shoulder, and press on the upper arm rather than the elbow.',
    ],
    cautions: [
      'If the front or top of your shoulder pinches, lower the arm or stop.',
      'After a shoulder dislocation or operation, ask your care team first.',
    ],
    smallerVersion: 'Bend your elbow and hold the arm lower, across your tummy.',
  },
  'seated-chest-stretch': {
    name: 'Seated Chest Opener',
    aliases: ['chest stretch', 'chest opener'],
    steps: [
      'Sit tall, clear of the backrest.',
      'Open your long arms low to the sides and slightly back, palms facing forward.',
      'Lift your breastbone and hold, breathing slowly.',
      'Let your arms come back to your sides.',
    ],
    formTips: [
      'Widen your collarbones and keep your shoulders low.',
      'Feel it across your chest, without arching your lower back.',
    ],
    cautions: ['If the front of a shoulder hurts or your fingers tingle, bring your arms lower and further forward.'],
    smallerVersion: 'Leave your arms by your sides and just turn your palms forward.',
  },
  'upper-back-stretch': {
    name: 'Upper-Back Reach',
    aliases: ['shoulder blade stretch', 'rhomboid stretch'],
    steps: [
      'Sit with your feet flat and clasp your hands in front of you at chest height.',
      'Push your hands away so your shoulder blades spread and your upper back rounds slightly.',
      'Lower your chin a little and hold.',
      'Release your hands and sit tall again.',
    ],
    formTips: ['Breathe into the space between your shoulder blades.', 'Keep your shoulders down as you reach.'],
    cautions: [
      'With osteoporosis, keep your back straight and reach with your arms only.',
      'Hold your hands lower if chest height hurts your shoulders.',
    ],
    smallerVersion: 'Reach towards your knees with your elbows slightly bent.',
  },
  'overhead-reach': {
    name: 'Tall Overhead Stretch',
    aliases: ['overhead stretch', 'morning stretch', 'reach for the sky'],
    steps: [
      'Stand with your feet hip-width apart.',
      'Raise both arms forward and above your head over 3 seconds.',
      'Reach tall for 5 seconds, keeping your heels down.',
      'Lower your arms out to the sides over 3 seconds.',
    ],
    formTips: ['Grow tall without arching your back.', 'Keep breathing at the top of the reach.'],
    cautions: [
      'If reaching up hurts a shoulder, stop below that height.',
      'Look ahead rather than up, and lower your arms if you feel light-headed.',
    ],
    smallerVersion: 'Raise one arm at a time, only as high as your face.',
  },
  'seated-side-stretch': {
    name: 'Seated Side Stretch',
    aliases: ['seated side bend', 'chair side stretch'],
    steps: [
      'Sit tall with your left hand on the seat edge.',
      'Raise your right arm beside your ear.',
      'Lean a little to the left and hold, breathing into your right ribs.',
      'Return to upright, lower your arm and change sides.',
    ],
    formTips: ['Keep both buttocks on the seat.', 'Reach up first, then over, with your chest facing forward.'],
    cautions: [
      'With osteoporosis or back pain, lean only slightly; stop if pain spreads down a leg.',
      'If the raised shoulder hurts, put that hand on your hip.',
    ],
    smallerVersion: 'Rest your hand on your shoulder and lean half as far.',
  },
  'inner-forearm-stretch': {
    name: 'Inner Forearm Stretch',
    aliases: ['wrist flexor stretch', 'wrist stretch'],
    steps: [
      'Sit and hold your right arm straight ahead at chest height, fingers pointing up.',
      'Ease the palm gently back towards you with your left hand.',
      'Hold for about 15 seconds.',
      'Let go and change arms.',
    ],
    formTips: ['Press on your palm rather than your fingertips.', 'Feel it along the inside of your forearm.'],
    cautions: ['Bend the wrist less if it hurts, and stop if your fingers tingle or go numb.'],
    smallerVersion: 'Bend your elbow and lift your hand without help from the other.',
  },
  'outer-forearm-stretch': {
    name: 'Outer Forearm Stretch',
    aliases: ['wrist extensor stretch', 'tennis elbow stretch'],
    steps: [
      'Sit and stretch your right arm forward at chest height, palm down.',
      'Let your hand drop so your fingers point towards the floor.',
      'Press the back of it lightly with your left hand for about 15 seconds.',
      'Release the hand and change arms.',
    ],
    formTips: ['Keep your elbow straight and your fingers loose.', 'Feel it along the top of your forearm.'],
    cautions: ['Ease the pressure if your wrist or elbow hurts; stop if your hand tingles.'],
    smallerVersion: 'Let your hand hang under its own weight, without pressing.',
  },
  'seated-hamstring-stretch': {
    name: 'Seated Back-of-Thigh Stretch',
    aliases: ['hamstring stretch', 'chair hamstring stretch'],
    steps: [
      'Sit near the front of the seat with your right leg straight, heel down and toes up.',
      'Rest both hands on your left thigh.',
      'Tip forward a little from your hips with a long back, and hold.',
      'Sit up and change legs.',
    ],
    formTips: [
      'Lead with your chest and keep your back long.',
      'Feel it behind your thigh; a slightly bent knee is fine.',
    ],
    cautions: [
      'Stop if you feel shooting pain or tingling from your back down the leg.',
      'With osteoporosis or a hip replacement, stay upright instead of tipping forward.',
      'Make sure the chair cannot slide before you sit near its edge.',
    ],
    smallerVersion: 'Sit upright with your leg out and your foot relaxed.',
  },
  'wall-calf-stretch': {
    name: 'Wall Calf Stretch',
    aliases: ['calf stretch', "runner's stretch", 'Achilles stretch'],
    steps: [
      'Face a wall and put your hands on it at chest height.',
      'Step your right foot well back, knee straight and heel down.',
      'Bend your left knee a little to lean in, and hold.',
      'Step forward and change legs.',
    ],
    formTips: [
      'Keep your back heel down, toes pointing forward.',
      'Feel it in the calf of your back leg, and hold without bouncing.',
    ],
    cautions: [
      'Do not stretch a calf that is hot, swollen or painful; get medical advice today.',
      'Ease off if you feel sharp pain just above your heel.',
    ],
    smallerVersion: 'Take a shorter step back and lean in less.',
  },
  'standing-hip-stretch': {
    name: 'Standing Front-of-Hip Stretch',
    aliases: ['standing hip flexor stretch', 'psoas stretch'],
    steps: [
      'Stand side-on with your left hand on the wall, and step your right foot back, heel lifted.',
      'Tuck your tailbone under.',
      'Bend your left knee slightly to move your pelvis forward, and hold with your body upright.',
      'Step your feet together, turn around and change sides.',
    ],
    formTips: [
      'Tuck your tailbone rather than arching your back.',
      'Feel it at the front of the hip of your back leg.',
    ],
    cautions: [
      'Keep your hand on the wall and your feet hip-width apart on a non-slip floor.',
      'After a hip replacement, ask your care team before stretching the leg behind you.',
    ],
    smallerVersion: 'Step back only half as far and just tighten that buttock.',
  },
  'knee-to-chest': {
    name: 'Knee-to-Chest Stretch',
    aliases: ['single knee to chest', 'knee hug', 'lower back stretch'],
    steps: [
      'Lie on your back with both knees bent.',
      'Hold behind your right thigh with both hands.',
      'Draw the knee gently towards your chest and hold, leaving your left foot on the mat.',
      'Lower the foot and change legs.',
    ],
    formTips: [
      'Let your head and shoulders rest on the mat.',
      'Draw the knee in as you breathe out; feel it in your buttock and lower back.',
    ],
    cautions: [
      'Skip this after a hip replacement unless your care team agrees.',
      'With osteoporosis or back pain, keep your pelvis down; stop if pain spreads down a leg.',
      'After 16 weeks of pregnancy, choose a seated stretch instead.',
    ],
    smallerVersion: 'Loop a towel behind your thigh and bring your knee only above your hip.',
  },
  'full-body-stretch': {
    name: 'Lying Full-Body Stretch',
    aliases: ['full body stretch', 'pencil stretch', 'bed stretch'],
    steps: [
      'Lie on your back with your legs long.',
      'Sweep both arms over your head towards the floor, taking 3 seconds.',
      'Reach your fingers and heels away from each other for 5 seconds.',
      'Relax and bring your arms back to your sides.',
    ],
    formTips: ['Breathe in as you lengthen, out as you relax.', 'Your hands need not touch the floor.'],
    cautions: [
      'If your shoulders hurt, stop your arms before the painful point.',
      'Bend your knees if your lower back feels strained.',
      'After 16 weeks of pregnancy, do this stretch lying on your side.',
    ],
    smallerVersion: 'Keep your knees bent and reach with one arm at a time.',
  },
  'overhead-triceps-stretch': {
    name: 'Back-of-Arm Stretch',
    aliases: ['triceps stretch', 'overhead arm stretch'],
    steps: [
      'Stand tall and raise your right arm.',
      'Bend the elbow so that your hand rests behind your neck.',
      'Ease the elbow back with your left hand and hold.',
      'Lower both arms, then change sides.',
    ],
    formTips: ['Keep your head upright and your ribs down.', 'Feel it along the back of your upper arm.'],
    cautions: [
      'If your shoulder pinches or your hand tingles, bring the elbow lower.',
      'Skip this if your shoulder has ever dislocated.',
    ],
    smallerVersion: 'Touch your hand to the same shoulder and lift the elbow only to chest height.',
  },
  'wall-chest-stretch': {
    name: 'Wall Chest Stretch',
    aliases: ['pec stretch', 'doorway stretch'],
    steps: [
      'Stand with your right side to a wall.',
      'Place your right forearm upright on it, elbow just below shoulder height.',
      'Step your right foot forward, turn your chest slightly left and hold.',
      'Turn back to release, then change sides.',
    ],
    formTips: [
      'Turn away gently, keeping your shoulder low.',
      'Feel it across your chest rather than inside the shoulder joint.',
    ],
    cautions: [
      'Lower your elbow if the shoulder hurts, and stop if your arm tingles.',
      'After a shoulder dislocation or chest surgery, ask your care team first.',
    ],
    smallerVersion: 'Place your hand on the wall at waist height and turn less.',
  },
  'desk-back-stretch': {
    name: 'Long Back Stretch at a Desk',
    aliases: ['table stretch', 'lat stretch', 'half downward dog'],
    steps: [
      'Put both hands on a desk that cannot slide.',
      'Walk your feet back and bend at your hips, knees soft.',
      'Hold with your arms and back in one long line, ears between your arms.',
      'Walk in towards the desk and stand up slowly.',
    ],
    formTips: ['Reach your hips back to lengthen your spine.', 'Bend your knees more if your back starts to round.'],
    cautions: [
      'With osteoporosis or a hip replacement, stay higher and keep your back straight.',
      'Come up if your back hurts, pain spreads down a leg or you feel dizzy.',
      'If your shoulders pinch, keep your chest higher than your hands.',
    ],
    smallerVersion: 'Put your hands on a wall at chest height and tip only halfway.',
  },
  'seated-figure-four': {
    name: 'Seated Buttock Stretch',
    aliases: ['seated figure four', 'piriformis stretch', 'glute stretch'],
    steps: [
      'Sit tall and rest your right ankle on your left thigh, just above the knee.',
      'Put your hands on your shin and let your right knee fall outwards.',
      'Tip slightly forward with a long back and hold.',
      'Sit up, uncross your leg and change sides.',
    ],
    formTips: ['Tip from your hips with your chest lifted.', 'Feel it deep in the buttock of your raised leg.'],
    cautions: [
      'Do not cross your leg like this after a hip replacement.',
      'Never press the knee down, and uncross it if it hurts.',
      'With osteoporosis or back pain, stay upright; stop if pain spreads down a leg.',
    ],
    smallerVersion: 'Stretch your supporting leg forward and rest your ankle on its shin instead.',
  },
  'lying-figure-four': {
    name: 'Lying Figure-Four Stretch',
    aliases: ['figure four stretch', 'lying piriformis stretch', 'lying glute stretch'],
    steps: [
      'Lie on your back, knees bent, and cross your right ankle over your left thigh.',
      'Clasp your hands behind your left thigh.',
      'Draw it towards you until you feel your right buttock stretch, and hold.',
      'Lower your foot, uncross your legs and change sides.',
    ],
    formTips: ['Keep your head and tailbone on the mat.', 'If you cannot reach your thigh, loop a towel around it.'],
    cautions: [
      'Skip this crossed-leg position after a hip replacement.',
      'Release if your knee hurts or pain spreads from your back down a leg.',
      'After 16 weeks of pregnancy, do the seated version instead.',
    ],
    smallerVersion: 'Cross your ankle over but leave the lower foot on the mat.',
  },
  'towel-hamstring-stretch': {
    name: 'Lying Leg Stretch with a Towel',
    aliases: ['lying hamstring stretch', 'strap stretch'],
    steps: [
      'Lie on your back with your left knee bent, and loop a long towel under your right foot.',
      'Hold one end in each hand.',
      'Raise your almost straight right leg until the back of the thigh feels tight, and hold.',
      'Bend the knee to lower it, then change legs.',
    ],
    formTips: [
      'Keep your head and pelvis resting down.',
      'Let the towel carry your leg, and hold still without tugging.',
    ],
    cautions: [
      'Lower the leg if you feel back pain, tingling or pain shooting towards your foot.',
      'After a hip replacement, ask your care team first and keep the leg well short of upright.',
      'After 16 weeks of pregnancy, stretch your thigh sitting on a chair.',
    ],
    smallerVersion: 'Bend your knee more and hold the towel behind your thigh.',
  },
  'standing-quad-stretch': {
    name: 'Standing Front-of-Thigh Stretch',
    aliases: ['quad stretch', 'thigh stretch'],
    steps: [
      'Stand side-on with your left hand on the wall.',
      'Bend your right knee and hold that ankle behind you with your right hand.',
      'Hold with your knees side by side and your heel short of your buttock.',
      'Lower the foot gently, turn around and change legs.',
    ],
    formTips: [
      'Stand tall with your knee pointing at the floor.',
      'Tuck your tailbone under to feel it along the front of your thigh.',
    ],
    cautions: [
      'Keep your hand on the wall, and let go of your ankle if you wobble.',
      'Bend less if your knee hurts; after a knee or hip replacement, ask your care team first.',
    ],
    smallerVersion: 'Loop a towel around your ankle and lift your heel only halfway.',
  },
  'kneeling-hip-flexor-stretch': {
    name: 'Half-Kneeling Hip Stretch',
    aliases: ['hip flexor stretch', 'low lunge', 'kneeling lunge'],
    steps: [
      'Kneel on your right knee with your left foot flat in front, hands on your left thigh.',
      'Tuck your tailbone under.',
      'Glide your pelvis a little forward and hold, keeping your body upright.',
      'Ease back and change legs.',
    ],
    formTips: [
      'Tighten the buttock of your kneeling leg.',
      'Feel it at the front of that hip, not in your lower back.',
    ],
    cautions: [
      'Put a folded towel under your knee, or stretch standing if kneeling hurts.',
      'Stay beside a wall so that you can steady yourself.',
      'After a hip or knee replacement, check with your care team before kneeling.',
    ],
    smallerVersion: 'Hold the tailbone tuck without gliding forward.',
  },
  'butterfly-stretch': {
    name: 'Butterfly Stretch',
    aliases: ['groin stretch', 'bound angle pose', "cobbler's pose"],
    steps: [
      'Sit on the mat with your soles together, a comfortable distance in front of you.',
      'Hold your ankles and let your knees fall outwards.',
      'Sit tall, tip slightly forward from your hips and hold.',
      'Come upright and lift your knees with your hands.',
    ],
    formTips: ['Let your knees sink without pushing or bouncing.', 'Sit on a cushion if your back rounds.'],
    cautions: [
      'Leave this out after a hip replacement or with pelvic pain in pregnancy.',
      'If your knees hurt, move your feet further away.',
      'With osteoporosis or a sore back, do not tip forward; stop if pain spreads down a leg.',
    ],
    smallerVersion: 'Put cushions under your knees and stay upright with your hands behind you.',
  },
  'standing-inner-thigh-stretch': {
    name: 'Standing Inner-Thigh Stretch',
    aliases: ['adductor stretch', 'standing groin stretch'],
    steps: [
      'Face a steady desk, hands on it, with your feet about twice shoulder-width apart.',
      'Bend your left knee and move your hips to the left and back.',
      'Hold with your right leg straight and both feet flat.',
      'Press back to the middle and change sides.',
    ],
    formTips: [
      'Point your bent knee the same way as your toes.',
      'Feel it along the inner thigh of your straight leg.',
    ],
    cautions: [
      'If either knee hurts, bend less and bring your feet closer.',
      'Use a non-slip floor so that your feet cannot slide apart.',
      'With a hip replacement or pelvic pain in pregnancy, ask your care team first.',
    ],
    smallerVersion: 'Stand a little narrower and shift your hips only slightly.',
  },
};
