import type { CourseTextById } from '@/catalogue/catalogueText';

export const courses: CourseTextById = {
  'morning-in-bed': {
    title: 'Wake Up in Bed',
    description: 'Breathe, stretch and ease into the day before you get up.',
  },
  'morning-three-minute-start': {
    title: 'Three-Minute Start',
    description: 'Easy steps and big reaches for mornings when time is short.',
  },
  'morning-chair': {
    title: 'Good Morning in a Chair',
    description: 'Wake up from feet to shoulders without leaving your chair.',
  },
  'morning-five': {
    title: 'Morning Five',
    description: 'A light march and easy moves from shoulders to hips, short enough for every day.',
  },
  'morning-before-the-family-wakes': {
    title: 'Before the Family Wakes',
    description: 'Silent movements that take you from lying down to standing tall.',
  },
  'morning-slow-flow': {
    title: 'Slow Morning Flow',
    description: 'Start the day calmly with slow weight shifts and tai chi.',
  },
  'morning-energy': {
    title: 'Morning Energy Boost',
    description: 'Loosen up, then get warm with brisk steps and squats. No jumping.',
  },
  'morning-head-to-toe': {
    title: 'Head-to-Toe Morning',
    description: 'Begin on the mat and finish on your feet, with the whole body awake.',
  },
  'loosen-neck-shoulders': {
    title: 'Loose Neck and Shoulders',
    description: 'Slow rolls, turns and light stretches for tight shoulders.',
  },
  'loosen-after-carrying': {
    title: 'After Carrying a Child',
    description: 'Give your arms, shoulders and back a break after all that lifting.',
  },
  'loosen-before-a-walk': {
    title: 'Ready for a Walk',
    description: 'Warm up your hips and ankles before you head out.',
  },
  'loosen-travel-seat': {
    title: 'Long Journey Loosener',
    description: 'Small movements that fit in one seat. For passengers, never while driving.',
  },
  'loosen-first-day-back': {
    title: 'First Day Back',
    description: 'An easy return to exercise that leaves you with energy to spare.',
  },
  'loosen-hips': {
    title: 'Free Your Hips',
    description: 'Circles, swings and mat stretches for hips that have sat too long.',
  },
  'loosen-upper-back': {
    title: 'Open Chest and Upper Back',
    description: 'Reach, open and turn after a day of leaning forward.',
  },
  'loosen-whole-body': {
    title: 'Whole-Body Mobility',
    description: 'Big lunges, turns and stretches for people who move with confidence.',
  },
  'relax-three-minute-calm': {
    title: 'Three Minutes of Calm',
    description: 'Let your shoulders and jaw soften, then slow your breath.',
  },
  'relax-bedtime-five': {
    title: 'Bedtime Five',
    description: 'Gentle rocking and quiet breathing, in bed or on a mat.',
  },
  'relax-tired-legs': {
    title: 'Rest for Tired Legs',
    description: 'Move your ankles, stretch your thighs, then put your feet up.',
  },
  'relax-evening-chair': {
    title: 'Evening Chair Stretch',
    description: 'Unhurried stretches from neck to legs, with no need to get on the floor.',
  },
  'relax-after-sport': {
    title: 'Cool Down After a Walk or Sport',
    description: 'Slow down and stretch your legs and chest while you are still warm.',
  },
  'relax-after-bath': {
    title: 'After-Bath Stretch',
    description: 'Long, easy hip and leg stretches once you are dry and steady.',
  },
  'relax-wind-down': {
    title: 'Wind Down for Sleep',
    description: 'Release the day in a chair, then lie down and grow still.',
  },
  'relax-long-stretch': {
    title: 'Long Evening Stretch',
    description: 'Flowing movement, long stretches and a deep rest for a free evening.',
  },
  'balance-seated-start': {
    title: 'Steady Start in a Chair',
    description: 'Build the basics of balance without standing up.',
  },
  'balance-daily-five': {
    title: 'Daily Balance Five',
    description: 'Work up to standing on one leg, with support always at hand.',
  },
  'balance-feet-ankles': {
    title: 'Steady Feet and Ankles',
    description: 'Train the muscles that lift your toes and steady your step.',
  },
  'balance-chair-to-standing': {
    title: 'From Chair to Standing',
    description: 'Practise getting up from a chair and finding your feet.',
  },
  'balance-tai-chi': {
    title: 'Slow and Steady Tai Chi',
    description: 'Slow, flowing balance practice. Keep a firm support within reach.',
  },
  'balance-confident-walking': {
    title: 'Confident Walking',
    description: 'Step sideways, backward and heel to toe along a wall. For people who walk unaided.',
  },
  'balance-strong-and-steady': {
    title: 'Strong and Steady',
    description: 'Leg strength and balance in one routine, for three days a week.',
  },
  'balance-challenge': {
    title: 'Balance Challenge',
    description: 'One-leg work and line walks, for steady people with no recent falls.',
  },
  'desk-quick-reset': {
    title: 'Quick Desk Reset',
    description: 'Discreet movements for the gap between two meetings.',
  },
  'desk-eyes-neck': {
    title: 'Screen Break for Eyes and Neck',
    description: 'Look away from the screen and let your neck and eyes rest.',
  },
  'desk-hands-wrists': {
    title: 'Hands and Wrists Break',
    description: 'Move and stretch the hands that type and scroll all day.',
  },
  'desk-stand-up': {
    title: 'Stand Up and Move',
    description: 'Get out of your chair and get your legs working again.',
  },
  'desk-sit-tall': {
    title: 'Sit Tall',
    description: 'Move your spine and open your chest when you start to slouch.',
  },
  'desk-afternoon-lift': {
    title: 'Afternoon Pick-Me-Up',
    description: 'Steps, punches and desk push-ups to shake off the after-lunch slump.',
  },
  'desk-end-of-day': {
    title: 'End of the Working Day',
    description: 'Release your hands, neck and back, and leave work behind.',
  },
  'desk-lunch-break': {
    title: 'Lunch-Break Full Body',
    description: 'Mobility, strength and stretches that you can do in work clothes.',
  },
  'back-standing-break': {
    title: 'Standing Back Break',
    description: 'Easy standing movements for a back that has been still too long.',
  },
  'back-chair': {
    title: 'Back Care in a Chair',
    description: 'Small, comfortable back movements, all done sitting down.',
  },
  'back-gentle-day': {
    title: 'For a Stiff-Back Day',
    description: 'The smallest tilts and rolls, for mild stiffness that you know well.',
  },
  'back-after-birth': {
    title: 'Gentle Core After Birth',
    description: 'Breath, pelvic floor and light tummy work, once your midwife or doctor agrees.',
  },
  'back-evening-ease': {
    title: 'Evening Back Ease',
    description: 'Move, stretch and rest your back after a day of sitting or lifting.',
  },
  'back-steady-core': {
    title: 'Steady Core for Your Back',
    description: 'Short holds for all sides of your trunk, on days when your back feels settled.',
  },
  'back-foundations': {
    title: 'Back Care Foundations',
    description: 'A careful first routine that starts in a chair and moves to the mat.',
  },
  'back-lift-and-carry': {
    title: 'Strong for Lifting and Carrying',
    description: 'Build the leg and trunk strength that everyday lifting calls for.',
  },
  'knee-before-you-stand': {
    title: 'Before You Stand Up',
    description: 'Get stiff knees moving before you leave your seat.',
  },
  'knee-lying-basics': {
    title: 'Lying-Down Knee Basics',
    description: 'Light thigh work with no weight on your knees.',
  },
  'knee-standing-five': {
    title: 'Five Minutes for Your Knees',
    description: 'Shallow bends and hip work, with a support to hold.',
  },
  'knee-chair-strength': {
    title: 'Knee Strength While You Watch TV',
    description: 'Strengthen your thighs from a firm chair while your programme is on.',
  },
  'knee-friendly-cardio': {
    title: 'Knee-Friendly Cardio',
    description: 'Raise your pulse gently, with no jumps or squats.',
  },
  'knee-hip-support': {
    title: 'Strong Hips, Steady Knees',
    description: 'Lying leg lifts for the muscles that support your knees.',
  },
  'knee-foundations': {
    title: 'Knee Care Foundations',
    description: 'Seated and supported strength for beginners, three days a week.',
  },
  'knee-ready-for-stairs': {
    title: 'Ready for the Stairs',
    description: 'Build strength and control for steps, once the basics feel easy.',
  },
  'strength-one-small-step': {
    title: 'One Small Step',
    description: 'One push, one leg exercise and a stretch. That is enough for today.',
  },
  'strength-nap-time': {
    title: 'Nap-Time Strength',
    description: 'Quiet squats and push-ups while your little one sleeps.',
  },
  'strength-chair-workout': {
    title: 'Whole-Body Chair Workout',
    description: 'Work your arms and legs in turn, seated and at a talking pace.',
  },
  'strength-no-jump-cardio': {
    title: 'No-Jump Cardio',
    description: 'Two bursts of steps and punches that will not disturb the neighbours.',
  },
  'strength-core-challenge': {
    title: 'Core Challenge',
    description: 'Planks from every side, for experienced movers with comfortable backs and wrists.',
  },
  'strength-beginner-full-body': {
    title: 'Beginner Full Body',
    description: 'Your first strength routine, with a wall and a mat to support you.',
  },
  'strength-full-body': {
    title: 'Full-Body Strength',
    description: 'Legs, arms and trunk, two or three days a week. No gym needed.',
  },
  'strength-power-circuit': {
    title: 'Power Circuit',
    description: 'Jumps, lunges and planks for fit people with room to move.',
  },
};
