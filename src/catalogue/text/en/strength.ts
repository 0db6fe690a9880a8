import type { ExerciseTextById } from '@/catalogue/catalogueText';

export const strength: ExerciseTextById = {
  'shoulder-blade-squeeze': {
    name: 'Shoulder-Blade Squeeze',
    aliases: ['scapular retraction', 'shoulder squeeze'],
    steps: [
      'Sit tall with your elbows bent at your sides and your palms up.',
      'Turn your forearms outwards as you draw your shoulder blades together.',
      'Hold for 3 seconds.',
      'Bring your hands back in front of you.',
    ],
    formTips: [
      'Keep your shoulders low and your elbows tucked in.',
      'Feel it between your shoulder blades, without pushing your ribs forward.',
    ],
    cautions: ['If a shoulder pinches, open your forearms less and squeeze more lightly.'],
    smallerVersion: 'Rest your hands on your lap and ease your shoulder blades back.',
  },
  'towel-pull-down': {
    name: 'Towel Pull-Down',
    aliases: ['towel lat pulldown', 'towel exercise'],
    steps: [
      'Sit tall and hold a towel overhead, hands wider than your shoulders.',
      'Pull the ends apart so that it stays tight.',
      'Draw it down in front of your face to your collarbones over 2 seconds.',
      'Raise it again, keeping it tight.',
    ],
    formTips: [
      'Lead with your elbows, down and out.',
      'Breathe out as you pull, and feel your shoulder blades slide down.',
    ],
    cautions: [
      'Start lower if reaching overhead hurts your shoulders.',
      'Keep the towel in front of you, never behind your neck.',
    ],
    smallerVersion: 'Start with the towel at eye level and pull it down to your chest.',
  },
  'wall-push-up': {
    name: 'Wall Push-Up',
    aliases: ['wall press-up', 'standing push-up'],
    steps: [
      "Stand an arm's length from a wall, palms on it at chest height.",
      'Bend your elbows over 2 seconds to bring your chest towards the wall.',
      'Press back until your arms are straight.',
    ],
    formTips: ['Keep your body in one line, heels down.', 'Breathe in as you lean and out as you press.'],
    cautions: [
      'If your wrists hurt, stand closer so that they carry less weight.',
      'If a shoulder hurts, lower your hands and bend your elbows less.',
    ],
    smallerVersion: 'Stand half a step closer and lean in only a little.',
  },
  'seated-knee-extension': {
    name: 'Seated Knee Straightening',
    aliases: ['knee extension', 'seated leg extension', 'long arc quad'],
    steps: [
      'Sit back in the chair with your back and thighs supported.',
      'Straighten your right knee over 2 seconds, pulling your toes towards you.',
      'Hold for 2 seconds, then lower your foot over 3 seconds.',
      'Repeat, then change legs.',
    ],
    formTips: ['Keep your thigh on the seat and lower slowly.', 'Feel the front of your thigh tighten above the knee.'],
    cautions: [
      'If your knee hurts, move only through the part that is comfortable.',
      'If your knee is hot, red or swollen, see a doctor before exercising it.',
    ],
    smallerVersion: 'Lift your foot halfway and leave out the hold.',
  },
  'quad-set': {
    name: 'Thigh Tightening',
    aliases: ['quad sets', 'static quads', 'knee press'],
    steps: [
      'Lie on your back with your left knee bent and your right leg stretched out.',
      'Tighten the front of your right thigh, pressing the back of the knee towards the mat.',
      'Hold for 5 seconds, then relax for 3.',
      'Repeat several times, then change legs.',
    ],
    formTips: ['Feel your kneecap draw up towards your hip.', 'Count aloud so that you keep breathing.'],
    cautions: [
      'If pressing hurts your knee, put a small rolled towel under it and use less effort.',
      'After 16 weeks of pregnancy, do this sitting up with your back supported.',
      'After a hip replacement, use a firm bed instead of the floor.',
    ],
    smallerVersion: 'Tighten at half effort for just 2 seconds.',
  },
  'short-arc-quad': {
    name: 'Heel Lift Over a Towel Roll',
    aliases: ['short arc quad', 'inner range quads'],
    steps: [
      'Lie on your back with your left knee bent and a thick towel roll under your right knee.',
      'Lift your right heel until that knee is straight.',
      'Hold for 5 seconds, then lower over 2 seconds.',
      'Repeat, then move the roll and change legs.',
    ],
    formTips: ['Keep the back of your knee on the roll.', 'Pull your toes towards you and feel your thigh firm up.'],
    cautions: [
      'If straightening fully hurts your knee, stop just short of straight.',
      'After 16 weeks of pregnancy, lean back on pillows rather than lying flat.',
      'After a hip replacement, use a firm bed instead of the floor.',
    ],
    smallerVersion: 'Use a thinner roll and hold for only 2 seconds.',
  },
  'glute-squeeze': {
    name: 'Buttock Squeeze',
    aliases: ['glute squeeze', 'static glutes'],
    steps: [
      'Sit tall with both feet flat on the floor.',
      'Tighten both buttocks and hold for 5 seconds.',
      'Let go completely for 3 seconds, then repeat.',
    ],
    formTips: ['Breathe normally while you squeeze.', 'You may rise slightly in the seat; keep your thighs loose.'],
    cautions: ['Squeeze more lightly if your hip or tailbone hurts, and stop if pain runs down a leg.'],
    smallerVersion: 'Squeeze gently for 2 seconds and rest for longer.',
  },
  'towel-knee-squeeze': {
    name: 'Towel Squeeze Between the Knees',
    aliases: ['adductor squeeze', 'pillow squeeze', 'inner thigh squeeze'],
    steps: [
      'Sit with your feet flat and a thick rolled towel between your knees.',
      'Press your knees into it at about half effort for 5 seconds.',
      'Ease off for 3 seconds without dropping the towel.',
    ],
    formTips: ['Press evenly from both sides and keep breathing.', 'Feel it in your inner thighs.'],
    cautions: [
      'Stop if you feel pain in your groin or pubic bone, especially during or after pregnancy.',
      'After a hip replacement, ask your care team first and keep your knees apart with a thick roll.',
    ],
    smallerVersion: 'Press just enough to hold the towel in place.',
  },
  'towel-toe-curl': {
    name: 'Towel Toe Curls',
    aliases: ['towel scrunches', 'towel gather', 'foot arch exercise'],
    steps: [
      'Sit with your bare right foot on a flat towel.',
      'Curl your toes to gather the towel towards your heel.',
      'Spread your toes, then gather again.',
      'Smooth the towel out and change feet.',
    ],
    formTips: ['Keep your heel down and use all five toes.', 'Feel the arch of your foot lift; a smooth floor helps.'],
    cautions: [
      'If your foot cramps, stop and gently draw your toes upwards.',
      'Move the towel away before standing so that you do not slip.',
    ],
    smallerVersion: 'Curl and spread your toes without moving the towel.',
  },
  'assisted-sit-to-stand': {
    name: 'Sit to Stand Using Your Hands',
    aliases: ['assisted chair stand', 'getting up from a chair'],
    steps: [
      'Sit near the front of the seat with your feet slightly behind your knees.',
      'Lean forward and push on the seat edges to stand up fully.',
      'Feel the chair behind your legs, then reach back for the seat.',
      'Sit down slowly, over 3 seconds.',
    ],
    formTips: [
      'Bring your nose over your toes before you rise.',
      'Push mostly with your legs, breathing out as you stand.',
    ],
    cautions: [
      'Set the chair against a wall, keep a fixed support nearby and sit down if dizzy.',
      'If your knees or wrists hurt, use a higher seat and push on your thighs.',
      'After a hip replacement, ask your care team about seat height and leaning forward.',
    ],
    smallerVersion: 'Put a firm cushion on the seat so that you have less far to rise.',
  },
  'mini-squat': {
    name: 'Supported Mini Squat',
    aliases: ['mini squat', 'quarter squat', 'shallow squat'],
    steps: [
      'Stand with your hands on a steady desk and your feet hip-width apart.',
      'Move your hips back and bend your knees a little, over 2 seconds.',
      'Press through your feet to stand tall again.',
    ],
    formTips: [
      'Keep your knees in line with your toes.',
      'Leave your heels down, as if starting to sit on a high stool.',
    ],
    cautions: [
      'If your knees hurt, bend less; stop if one locks or gives way.',
      'Use a desk or worktop that cannot slide or tip.',
    ],
    smallerVersion: 'Make only a slight dip and take more weight on your hands.',
  },
  'heel-raise': {
    name: 'Heel Raises',
    aliases: ['calf raises', 'tiptoe raises'],
    steps: [
      'Face a wall with your hands on it and your feet hip-width apart.',
      'Rise onto the balls of both feet over 2 seconds.',
      'Pause for a second at the top.',
      'Lower your heels over 3 seconds.',
    ],
    formTips: [
      'Rise straight up and come down slowly.',
      'Keep weight over your big toes so your ankles do not roll outwards.',
    ],
    cautions: [
      'Keep both hands on the wall, and do not wear slippery socks.',
      'Stop if you feel sharp pain in your calf or above your heel.',
    ],
    smallerVersion: "Lift your heels only a finger's width from the floor.",
  },
  'toe-raise': {
    name: 'Toe Raises',
    aliases: ['shin raises', 'tibialis raises', 'toe lifts'],
    steps: [
      'Stand side-on with one hand on the wall and your feet hip-width apart.',
      'Lift the fronts of both feet over 2 seconds, keeping your heels down.',
      'Lower them quietly over 3 seconds.',
    ],
    formTips: ['Stay tall without pushing your hips back.', 'Feel it along the front of your shins.'],
    cautions: [
      'This can tip you backwards, so keep your hand on the wall and the floor clear.',
      'If you feel unsteady, hold a fixed worktop or do it sitting down.',
    ],
    smallerVersion: 'Lift the front of one foot at a time.',
  },
  'standing-side-leg-lift': {
    name: 'Standing Side Leg Lift',
    aliases: ['hip abduction', 'side leg raise'],
    steps: [
      'Stand tall, side-on to the wall, with your left hand on it.',
      'Lift your straight right leg a little way to the side over 2 seconds.',
      'Lower it over 3 seconds, and repeat.',
      'Turn around and change legs.',
    ],
    formTips: [
      'Keep your toes forward and your body upright.',
      'A low lift is enough; feel it at the side of your hip.',
    ],
    cautions: [
      'Keep hold of your support, and touch your foot down whenever you feel unsteady.',
      'After a hip replacement, check with your care team before lifting your leg sideways.',
    ],
    smallerVersion: 'Slide your foot out and back without leaving the floor.',
  },
  'standing-leg-curl': {
    name: 'Standing Knee Bend',
    aliases: ['hamstring curl', 'standing leg curl', 'heel to bottom'],
    steps: [
      'Face the wall and rest both hands on it.',
      'Bend your right knee, lifting your heel behind you to about knee height.',
      'Hold for 2 seconds, then lower over 3 seconds.',
      'Repeat, then work the other leg.',
    ],
    formTips: [
      'Keep your thighs side by side.',
      'Feel it at the back of your thigh, and keep your standing knee soft.',
    ],
    cautions: [
      'Lift your heel less if your knee hurts or your thigh cramps.',
      'Keep your hands on the wall while you are on one leg, and avoid slippery socks.',
    ],
    smallerVersion: 'Raise your heel only to the height of your other ankle.',
  },
  'standing-hip-extension': {
    name: 'Standing Backward Leg Lift',
    aliases: ['hip extension', 'glute kickback', 'back leg raise'],
    steps: [
      'Stand facing the wall with both hands on it.',
      'Move your straight right leg a little way back and off the floor.',
      'Hold for 2 seconds, then lower it.',
      'Repeat slowly, then change legs.',
    ],
    formTips: ['Lift with your buttock, without arching your back.', 'Stay upright; the movement is small.'],
    cautions: [
      'Lift less if your lower back aches, and stop if pain spreads down a leg.',
      'Stay in touch with the wall and stand on a non-slip floor.',
      'After a hip replacement, ask your care team before taking your leg backwards.',
    ],
    smallerVersion: 'Slide your toes back along the floor instead of lifting them.',
  },
  'glute-bridge': {
    name: 'Bridge',
    aliases: ['glute bridge', 'hip raise', 'hip lift'],
    steps: [
      'Lie on your back, knees bent, feet hip-width apart and arms by your sides.',
      'Lift your hips over 2 seconds until your shoulders, hips and knees line up.',
      'Hold for 2 seconds.',
      'Lower to the mat over 3 seconds.',
    ],
    formTips: [
      'Press through your heels and tighten your buttocks.',
      'Keep your ribs down and your weight off your neck.',
      'If your thighs cramp, bring your feet closer.',
    ],
    cautions: [
      'Stay lower if your back pinches, and stop if pain spreads down a leg.',
      'After 16 weeks of pregnancy, keep time on your back short and roll over if you feel faint.',
      'After a hip replacement, ask your care team before lifting your hips or using the floor.',
    ],
    smallerVersion: 'Lift your hips just clear of the mat.',
  },
  clamshell: {
    name: 'Clamshell',
    aliases: ['clams', 'clam exercise', 'side-lying knee lift'],
    steps: [
      'Lie on your left side, head on your arm, with your hips and knees bent.',
      'Keeping your feet together, lift your right knee over 2 seconds.',
      'Lower it with control, and repeat.',
      'Roll onto your other side and change legs.',
    ],
    formTips: ['Keep your hips stacked, without rolling backwards.', 'Feel it at the side of your upper buttock.'],
    cautions: [
      'After a hip replacement, ask your care team first and keep a pillow between your knees.',
      'If lying on your hip hurts, add padding or stop.',
    ],
    smallerVersion: 'Open your knees only a few finger-widths.',
  },
  'neck-press': {
    name: 'Gentle Neck Press',
    aliases: ['neck isometrics', 'neck strengthening'],
    steps: [
      'Sit tall and place one palm on your forehead.',
      'Press your head lightly into it for 5 seconds, without moving.',
      'Relax, then press the back of your head into your palm in the same way.',
      'Repeat on the right side of your head, then the left.',
    ],
    formTips: ['Use only a quarter of your strength.', 'Keep your head still, your jaw loose and your breath flowing.'],
    cautions: [
      'Stop at once if you feel dizzy, or get a headache or tingling in an arm.',
      'With a neck injury or high blood pressure, ask a doctor first.',
    ],
    smallerVersion: 'Press against two fingertips for just 2 seconds.',
  },
  'sit-to-stand': {
    name: 'Hands-Free Sit to Stand',
    aliases: ['sit to stand', 'chair stand', 'chair squat'],
    steps: [
      'Sit with your arms crossed on your chest and your feet slightly behind your knees.',
      'Lean forward and stand up fully over 2 seconds.',
      'Move your hips back towards the seat.',
      'Sit down softly over 3 seconds.',
    ],
    formTips: [
      'Lower yourself gently rather than dropping.',
      'Keep your knees apart, pointing the same way as your feet.',
    ],
    cautions: [
      'Stand the chair against a wall, near a fixed support; use your hands if you feel unsteady.',
      'If your knees hurt, raise the seat with a firm cushion.',
      "After a hip replacement, follow your care team's limits on bending at the hip.",
    ],
    smallerVersion: 'Use a higher seat and push on your thighs as you rise.',
  },
  squat: {
    name: 'Squat',
    aliases: ['bodyweight squat', 'air squat'],
    steps: [
      'Stand with your feet shoulder-width apart.',
      'Reach your arms forward and sit your hips back over 3 seconds, no lower than chair height.',
      'Keep your heels down and your back long.',
      'Rise to standing over 2 seconds.',
    ],
    formTips: ['Sit back, with your knees following your toes.', 'Breathe in going down and out coming up.'],
    cautions: [
      'If your knees hurt, make the squat shallower.',
      'Stay more upright if your back aches; stop if pain spreads down a leg.',
      'After a hip replacement, ask your care team how low you may go.',
    ],
    smallerVersion: 'Hold a worktop and go down only half as far.',
  },
  'wall-sit': {
    name: 'Wall Sit',
    aliases: ['wall squat', 'invisible chair'],
    steps: [
      'Lean your back against a wall, feet hip-width apart and a step in front of you.',
      'Slide down about halfway to sitting, with your shins upright.',
      'Hold for 10 seconds.',
      'Slide up and rest for 3 seconds before repeating.',
    ],
    formTips: [
      'Keep your knees above your ankles, and keep breathing.',
      'Press through your heels and feel your thighs working.',
    ],
    cautions: [
      'Stay higher up the wall if your knees hurt.',
      'Wear shoes that grip so that your feet cannot slide.',
      'Never hold your breath, especially if you have high blood pressure.',
    ],
    smallerVersion: "Slide down only a hand's width and hold for 5 seconds.",
  },
  'straight-leg-raise': {
    name: 'Straight Leg Raise',
    aliases: ['straight leg lift', 'SLR', 'lying leg raise'],
    steps: [
      'Lie on your back with your left knee bent and your right leg straight.',
      'Tighten your right thigh and lift the leg over 2 seconds, staying below your bent knee.',
      'Hold for 3 seconds, then lower over 3 seconds.',
      'Repeat, then change to your left leg.',
    ],
    formTips: ['Straighten your knee fully before you lift.', 'Firm your tummy so that your back stays still.'],
    cautions: [
      'Lift less if your back arches or aches; stop if pain shoots down the leg.',
      'After a hip replacement, do this only if your care team agrees.',
      'After 16 weeks of pregnancy, choose a seated leg exercise instead.',
    ],
    smallerVersion: 'Lift your heel just off the mat and lower it straight away.',
  },
  'side-lying-leg-lift': {
    name: 'Side-Lying Leg Lift',
    aliases: ['side leg raise', 'lying hip abduction', 'outer thigh lift'],
    steps: [
      'Lie on your left side with your head on your arm and your lower knee bent.',
      'Lift your straight right leg about halfway, in line with your body.',
      'Hold for 2 seconds and lower over 3 seconds.',
      'Repeat, then roll over and change legs.',
    ],
    formTips: [
      'Point your toes forward, not at the ceiling.',
      'Keep one hip above the other, and feel your outer hip work.',
    ],
    cautions: [
      'After a hip replacement, ask your care team first and do not let the top leg cross over.',
      'Stop if you feel sharp pain at the side of either hip.',
    ],
    smallerVersion: 'Bend your top knee and lift it only to hip level.',
  },
  'inner-thigh-lift': {
    name: 'Inner-Thigh Lift',
    aliases: ['hip adduction', 'adductor lift', 'bottom leg lift'],
    steps: [
      'Lie on your right side with your head on your arm.',
      'Put your left foot flat in front of your right thigh.',
      "Lift your straight right leg about a hand's length, hold for 2 seconds and lower it.",
      'Repeat, then turn over and change legs.',
    ],
    formTips: [
      'Lead with your inner heel and keep your hips still.',
      'Breathe out as you lift; the movement is small.',
    ],
    cautions: [
      'Skip this after a hip replacement, because the legs cross.',
      'Stop if your groin or pubic bone hurts, particularly during or after pregnancy.',
    ],
    smallerVersion: 'Rest your top knee on a cushion and barely lift the lower leg.',
  },
  'hip-hinge': {
    name: 'Hip Hinge',
    aliases: ['good morning exercise', 'bodyweight deadlift'],
    steps: [
      'Stand with your feet hip-width apart, knees soft and hands in your hip creases.',
      'Push your hips back over 3 seconds until your body tips about halfway forward.',
      'Tighten your buttocks and stand tall over 2 seconds.',
    ],
    formTips: [
      'Move from your hips and keep your back long.',
      'Feel it behind your thighs, with your neck in line with your back.',
    ],
    cautions: [
      'Tip less if your back hurts, and stop if pain spreads down a leg.',
      'With osteoporosis or a hip replacement, keep the movement small and never round your back.',
    ],
    smallerVersion: 'Slide your hands down your thighs and tip just a little.',
  },
  'desk-push-up': {
    name: 'Desk Push-Up',
    aliases: ['incline push-up', 'counter push-up', 'desk press-up'],
    steps: [
      'Place your hands shoulder-width apart on the edge of a fixed desk.',
      'Walk your feet back until your body makes one sloping line.',
      'Bend your elbows over 2 seconds, lowering your chest towards the edge.',
      'Press back up.',
    ],
    formTips: [
      'Lower your chest and hips together.',
      'Angle your elbows back rather than out, and breathe out as you press.',
    ],
    cautions: [
      'Check that neither the desk nor your feet can slide.',
      'If your wrists or shoulders hurt, step closer and lower less far.',
    ],
    smallerVersion: 'Use a higher worktop and bend your elbows only halfway.',
  },
  'knee-push-up': {
    name: 'Push-Up from the Knees',
    aliases: ['knee push-up', 'modified push-up', 'kneeling press-up'],
    steps: [
      'From all fours, walk your hands forward until your head, hips and knees line up.',
      "Lower your chest over 2 seconds, stopping about a hand's length above the mat.",
      'Press up until your arms are straight.',
    ],
    formTips: [
      'Keep your hips in line as you lower.',
      'Point your elbows diagonally back, and breathe out on the way up.',
    ],
    cautions: [
      'If your wrists or shoulders hurt, lower less far or use a wall.',
      'Cushion your knees with a folded towel.',
      'During or after pregnancy, stop if your tummy bulges along the middle.',
    ],
    smallerVersion: 'Keep your hips above your knees and make a shallow dip.',
  },
  'prone-w-lift': {
    name: 'Face-Down W Lift',
    aliases: ['prone W raise', 'W exercise'],
    steps: [
      'Lie face down with your forehead on a folded towel and your arms in a W shape.',
      'Draw your shoulder blades together to lift your hands and elbows a little.',
      'Hold for 3 seconds, then lower them.',
    ],
    formTips: ['Leave your head and legs resting down.', 'Slide your shoulders away from your ears as you lift.'],
    cautions: [
      'Lift less if a shoulder pinches, and stop if your neck hurts or you feel dizzy or tingly.',
      'In pregnancy, squeeze your shoulder blades while sitting instead.',
      'After a hip replacement, ask your care team before lying face down on the floor.',
    ],
    smallerVersion: 'Leave your hands on the mat and move only your shoulder blades.',
  },
  'split-squat': {
    name: 'Supported Split Squat',
    aliases: ['static lunge', 'stationary lunge'],
    steps: [
      'Stand side-on with your left hand on the wall.',
      'Place your right foot a long step ahead of your left, and lift your back heel.',
      'Bend both knees to lower about halfway over 2 seconds, then rise.',
      'Repeat, then turn around and change legs.',
    ],
    formTips: [
      'Lower straight down, front knee over your foot.',
      'Keep your feet hip-width apart and press through your front heel.',
    ],
    cautions: [
      'If either knee hurts, make the dip shallower.',
      'Keep your hand on the wall, and shorten your stance if you wobble.',
      'After a hip or knee replacement, ask your care team before lunging.',
    ],
    smallerVersion: 'Take a shorter step and bend your knees only slightly.',
  },
  'push-up': {
    name: 'Full Push-Up',
    aliases: ['push-up', 'press-up', 'pushup'],
    steps: [
      'From all fours, step your feet back into a straight-arm plank.',
      'Lower your body in one line over 2 seconds, until your elbows make a right angle.',
      'Press the floor away to come back up.',
    ],
    formTips: [
      'Hold one straight line from head to heels.',
      'Keep your elbows angled back, and breathe out as you push.',
    ],
    cautions: [
      'Put your knees down if your back sags or aches; stop if pain spreads down a leg.',
      'If your wrists or shoulders hurt, use a desk or wall instead.',
      'During or after pregnancy, stop if you notice tummy bulging or pelvic heaviness.',
    ],
    smallerVersion: 'Rest your knees on the mat and lower only halfway.',
  },
  'reverse-lunge': {
    name: 'Step-Back Lunge',
    aliases: ['reverse lunge', 'backward lunge'],
    steps: [
      'Stand tall with your hands on your hips.',
      'Take a long step back with your right foot.',
      'Bend both knees over 2 seconds, keeping your back knee off the floor.',
      'Push through your front foot to stand, then step back with your left.',
    ],
    formTips: [
      'Keep your front heel down and your chest up.',
      'Step straight back so that your feet stay hip-width apart.',
    ],
    cautions: [
      'Take a shorter, shallower step if your knees hurt.',
      'Clear the floor behind you and stay within reach of a wall.',
      'After a hip or knee replacement, skip this unless your care team agrees.',
    ],
    smallerVersion: 'Hold a wall and tap your foot behind you with a slight knee bend.',
  },
  'side-lunge': {
    name: 'Side Lunge',
    aliases: ['lateral lunge', 'side squat'],
    steps: [
      'Stand with your hands together at your chest.',
      'Take a wide step to the right and sit back over your right foot, left leg straight.',
      'Push back to the centre.',
      'Step to the left, and alternate at about 4 seconds a side.',
    ],
    formTips: ['Send your hips back and keep both feet flat.', 'Let your bent knee point the same way as its foot.'],
    cautions: [
      'If your knee or groin hurts, step less wide; after a hip replacement, ask your care team first.',
      'Keep your chest higher if your back aches; stop if pain spreads down a leg.',
      'Use a clear, non-slip floor with a fixed support in reach.',
    ],
    smallerVersion: 'Leave your feet wide and shift gently from side to side.',
  },
  'single-leg-bridge': {
    name: 'One-Leg Bridge',
    aliases: ['single leg glute bridge', 'single leg hip lift'],
    steps: [
      'Lie on your back with your right knee bent and that foot flat.',
      'Straighten your left leg, keeping your thighs side by side.',
      'Press through your right heel to lift your hips in line with your body.',
      'Lower over 3 seconds, and repeat.',
      'Rest both feet down, then change legs.',
    ],
    formTips: ['Keep both sides of your pelvis level.', 'Lift with your buttock, and breathe out as you rise.'],
    cautions: [
      'Use both feet if your back aches or your thigh cramps; stop if pain spreads down a leg.',
      'Skip this after 16 weeks of pregnancy; after giving birth, stop if your tummy bulges.',
      'After a hip replacement, ask your care team before lifting your hips or using the floor.',
    ],
    smallerVersion: 'Keep the toes of your free foot on the mat and lift less high.',
  },
  'single-leg-heel-raise': {
    name: 'One-Leg Heel Raise',
    aliases: ['single leg calf raise', 'one-leg calf raise'],
    steps: [
      'Face the wall with both hands on it, and lift your left foot behind you.',
      'Rise onto the ball of your right foot over 2 seconds, knee straight.',
      'Lower your heel over 3 seconds, and repeat.',
      'Put both feet down and change legs.',
    ],
    formTips: ['Rise over your big toe and lower with control.', 'Use the wall for balance rather than pushing on it.'],
    cautions: [
      'Keep your hands on the wall, and put your other foot down if your ankle wobbles.',
      'Stop for any sharp calf or heel pain; after an Achilles tendon injury, get advice first.',
    ],
    smallerVersion: 'Rise on both feet and put a little more weight on one as you lower.',
  },
  'half-kneel-to-stand': {
    name: 'Half-Kneel to Stand',
    aliases: ['getting up from the floor', 'kneel to stand'],
    steps: [
      'Kneel facing a chair set against a wall, with your hands on its seat.',
      'Put your right foot flat in front and tuck your left toes under.',
      'Lean forward and press up to standing over 3 seconds.',
      'Step your left foot back and lower that knee over 4 seconds.',
      'Repeat, then change legs.',
    ],
    formTips: [
      'Bring your weight over your front foot first.',
      'Share the work between your hands and legs, and set your knee down softly.',
    ],
    cautions: [
      'Have someone with you if you are unsure of getting up, and pause if you feel dizzy.',
      'Pad your knee, and lean on your forearms if your wrists hurt.',
      'With knee pain, a joint replacement or a recent fall, ask a physiotherapist first.',
    ],
    smallerVersion: 'Kneel on a thick, firm cushion so that you have less far to rise.',
  },
};
