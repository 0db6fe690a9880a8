import type { CourseTextById } from '@/catalogue/catalogueText';

export const courses: CourseTextById = {
  'morning-in-bed': {
    title: '침대에서 몸 깨우기',
    description: '일어나기 전에 숨 쉬고 기지개 켜며 하루를 천천히 시작해요.',
  },
  'morning-three-minute-start': {
    title: '3분 아침 시동',
    description: '바쁜 아침, 가볍게 걷고 크게 뻗어요.',
  },
  'morning-chair': {
    title: '의자에서 굿모닝',
    description: '의자에 앉은 채 발부터 어깨까지 깨워요.',
  },
  'morning-five': {
    title: '매일 아침 5분',
    description: '가벼운 걷기와 어깨부터 골반까지 쉬운 동작으로, 매일 하기 좋아요.',
  },
  'morning-before-the-family-wakes': {
    title: '가족이 깨기 전에',
    description: '소리 없는 동작으로 누운 자세에서 선 자세까지 이어 가요.',
  },
  'morning-slow-flow': {
    title: '느긋한 아침 플로우',
    description: '느린 체중 이동과 태극권으로 차분하게 하루를 열어요.',
  },
  'morning-energy': {
    title: '아침 활력 충전',
    description: '몸을 푼 뒤 경쾌한 스텝과 스쿼트로 데워요. 점프는 없어요.',
  },
  'morning-head-to-toe': {
    title: '머리부터 발끝까지 아침 운동',
    description: '매트에서 시작해 서서 마치며 온몸을 깨워요.',
  },
  'loosen-neck-shoulders': {
    title: '목과 어깨 풀기',
    description: '뭉친 어깨를 천천히 돌리고 가볍게 늘려요.',
  },
  'loosen-after-carrying': {
    title: '아이를 안은 뒤에',
    description: '아이를 안느라 애쓴 팔, 어깨, 허리를 쉬게 해요.',
  },
  'loosen-before-a-walk': {
    title: '산책 전 준비 운동',
    description: '나가기 전에 고관절과 발목을 풀어요.',
  },
  'loosen-travel-seat': {
    title: '장거리 이동 몸풀기',
    description: '좌석에서 하는 작은 동작이에요. 운전 중에는 절대 하지 마세요.',
  },
  'loosen-first-day-back': {
    title: '다시 시작하는 첫날',
    description: '힘을 남기고 끝내는 가벼운 운동 복귀예요.',
  },
  'loosen-hips': {
    title: '고관절 풀기',
    description: '오래 앉아 굳은 고관절을 돌리고, 흔들고, 매트에서 늘려요.',
  },
  'loosen-upper-back': {
    title: '가슴과 등 열기',
    description: '종일 숙이고 지낸 몸을 뻗고, 열고, 돌려요.',
  },
  'loosen-whole-body': {
    title: '전신 가동성 운동',
    description: '움직임에 자신 있는 분을 위한 큰 런지, 회전, 스트레칭이에요.',
  },
  'relax-three-minute-calm': {
    title: '3분의 고요',
    description: '어깨와 턱의 힘을 빼고 호흡을 늦춰요.',
  },
  'relax-bedtime-five': {
    title: '잠들기 전 5분',
    description: '침대나 매트에서 살살 흔들고 조용히 숨 쉬어요.',
  },
  'relax-tired-legs': {
    title: '지친 다리 쉬기',
    description: '발목을 움직이고 허벅지를 늘린 뒤 다리를 올려요.',
  },
  'relax-evening-chair': {
    title: '저녁 의자 스트레칭',
    description: '바닥에 내려가지 않고 목부터 다리까지 느긋하게 늘려요.',
  },
  'relax-after-sport': {
    title: '산책·운동 후 마무리',
    description: '속도를 늦추고 몸이 따뜻할 때 다리와 가슴을 늘려요.',
  },
  'relax-after-bath': {
    title: '목욕 후 스트레칭',
    description: '물기를 닦고 몸이 안정되면 고관절과 다리를 길고 편하게 늘려요.',
  },
  'relax-wind-down': {
    title: '잠자리 준비',
    description: '의자에서 하루의 긴장을 풀고, 누워서 고요히 쉬어요.',
  },
  'relax-long-stretch': {
    title: '여유로운 저녁 스트레칭',
    description: '한가한 저녁, 흐르는 동작과 긴 스트레칭 뒤에 깊이 쉬어요.',
  },
  'balance-seated-start': {
    title: '의자에서 시작하는 균형',
    description: '일어서지 않고 균형의 기초를 다져요.',
  },
  'balance-daily-five': {
    title: '매일 균형 5분',
    description: '지지대를 늘 곁에 두고 한 발 서기까지 차근차근 해요.',
  },
  'balance-feet-ankles': {
    title: '든든한 발과 발목',
    description: '발끝을 들고 걸음을 안정시키는 근육을 길러요.',
  },
  'balance-chair-to-standing': {
    title: '의자에서 일어서기',
    description: '의자에서 일어나 중심 잡는 연습을 해요.',
  },
  'balance-tai-chi': {
    title: '천천히 태극권',
    description: '느리게 흐르는 균형 연습이에요. 튼튼한 지지대를 손 닿는 곳에 두세요.',
  },
  'balance-confident-walking': {
    title: '자신 있게 걷기',
    description: '벽을 따라 옆으로, 뒤로, 일자로 걸어요. 도움 없이 걷는 분을 위한 코스예요.',
  },
  'balance-strong-and-steady': {
    title: '튼튼하고 든든하게',
    description: '다리 근력과 균형을 한 번에, 주 3일 해요.',
  },
  'balance-challenge': {
    title: '균형 챌린지',
    description: '한 발 동작과 일자 걷기예요. 걸음이 안정되고 최근 넘어진 적 없는 분을 위한 코스예요.',
  },
  'desk-quick-reset': {
    title: '책상 앞 빠른 리셋',
    description: '회의 사이에 티 나지 않게 움직여요.',
  },
  'desk-eyes-neck': {
    title: '눈과 목 쉬는 시간',
    description: '화면에서 눈을 떼고 목과 눈을 쉬게 해요.',
  },
  'desk-hands-wrists': {
    title: '손과 손목 쉬는 시간',
    description: '종일 타자 치고 스크롤하는 손을 움직이고 늘려요.',
  },
  'desk-stand-up': {
    title: '일어나 움직이기',
    description: '의자에서 일어나 다리를 다시 깨워요.',
  },
  'desk-sit-tall': {
    title: '바르게 앉기',
    description: '자세가 구부정해질 때 척추를 움직이고 가슴을 열어요.',
  },
  'desk-afternoon-lift': {
    title: '오후 졸음 깨우기',
    description: '스텝, 펀치, 책상 팔굽혀펴기로 식곤증을 털어 내요.',
  },
  'desk-end-of-day': {
    title: '퇴근 몸풀기',
    description: '손, 목, 등의 긴장을 풀고 일을 내려놓아요.',
  },
  'desk-lunch-break': {
    title: '점심시간 전신 운동',
    description: '출근복 그대로 하는 관절 풀기, 근력 운동, 스트레칭이에요.',
  },
  'back-standing-break': {
    title: '서서 하는 허리 휴식',
    description: '오래 가만히 있던 허리를 서서 가볍게 움직여요.',
  },
  'back-chair': {
    title: '의자에서 허리 관리',
    description: '모두 앉아서 하는 작고 편안한 허리 동작이에요.',
  },
  'back-gentle-day': {
    title: '허리가 뻐근한 날',
    description: '평소 겪던 가벼운 뻐근함을 위한 아주 작은 동작이에요.',
  },
  'back-after-birth': {
    title: '출산 후 부드러운 코어',
    description: '조산사나 의사의 허락을 받은 뒤 호흡, 골반저근, 가벼운 복부 운동을 해요.',
  },
  'back-evening-ease': {
    title: '저녁 허리 이완',
    description: '종일 앉거나 짐을 든 허리를 움직이고, 늘리고, 쉬게 해요.',
  },
  'back-steady-core': {
    title: '허리를 받치는 코어',
    description: '허리가 편안한 날, 짧게 버티며 몸통을 고루 단련해요.',
  },
  'back-foundations': {
    title: '허리 관리 기초',
    description: '의자에서 시작해 매트로 이어지는 조심스러운 첫 코스예요.',
  },
  'back-lift-and-carry': {
    title: '들고 나르는 힘',
    description: '일상에서 물건을 드는 데 필요한 다리와 몸통의 힘을 길러요.',
  },
  'knee-before-you-stand': {
    title: '일어서기 전에',
    description: '자리에서 일어나기 전에 뻣뻣한 무릎을 움직여요.',
  },
  'knee-lying-basics': {
    title: '누워서 하는 무릎 운동',
    description: '무릎에 체중을 싣지 않고 허벅지를 가볍게 단련해요.',
  },
  'knee-standing-five': {
    title: '무릎을 위한 5분',
    description: '지지대를 잡고 얕게 굽히기와 고관절 운동을 해요.',
  },
  'knee-chair-strength': {
    title: 'TV 보며 무릎 강화',
    description: '방송을 보면서 튼튼한 의자에 앉아 허벅지를 단련해요.',
  },
  'knee-friendly-cardio': {
    title: '무릎이 편한 유산소',
    description: '점프와 스쿼트 없이 심박수를 부드럽게 올려요.',
  },
  'knee-hip-support': {
    title: '튼튼한 엉덩이, 든든한 무릎',
    description: '누워서 다리를 들며 무릎을 받치는 근육을 길러요.',
  },
  'knee-foundations': {
    title: '무릎 관리 기초',
    description: '앉거나 잡고 하는 초보자용 근력 운동으로, 주 3일 해요.',
  },
  'knee-ready-for-stairs': {
    title: '계단 오르기 준비',
    description: '기초가 쉬워지면 계단에 필요한 힘과 조절력을 길러요.',
  },
  'strength-one-small-step': {
    title: '작은 한 걸음',
    description: '밀기 하나, 다리 운동 하나, 스트레칭 하나. 오늘은 그걸로 충분해요.',
  },
  'strength-nap-time': {
    title: '낮잠 시간 근력 운동',
    description: '아이가 자는 동안 조용히 스쿼트와 팔굽혀펴기를 해요.',
  },
  'strength-chair-workout': {
    title: '의자 전신 운동',
    description: '앉아서 대화할 수 있는 속도로 팔과 다리를 번갈아 움직여요.',
  },
  'strength-no-jump-cardio': {
    title: '점프 없는 유산소',
    description: '층간 소음 걱정 없는 스텝과 펀치 두 세트예요.',
  },
  'strength-core-challenge': {
    title: '코어 챌린지',
    description: '여러 방향의 플랭크예요. 허리와 손목이 편안한 숙련자를 위한 코스예요.',
  },
  'strength-beginner-full-body': {
    title: '초보자 전신 운동',
    description: '벽과 매트의 도움을 받는 첫 근력 코스예요.',
  },
  'strength-full-body': {
    title: '전신 근력 운동',
    description: '다리, 팔, 몸통을 주 2일이나 3일 단련해요. 헬스장은 필요 없어요.',
  },
  'strength-power-circuit': {
    title: '파워 서킷',
    description: '체력과 움직일 공간이 있는 분을 위한 점프, 런지, 플랭크예요.',
  },
};
