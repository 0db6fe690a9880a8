import type { CourseTextById } from '@/catalogue/catalogueText';

export const courses: CourseTextById = {
  'morning-in-bed': {
    title: '床上唤醒',
    description: '起床前先呼吸、伸展，从容开始新的一天。',
  },
  'morning-three-minute-start': {
    title: '3分钟开启早晨',
    description: '轻松踏步，大幅伸展，适合赶时间的早晨。',
  },
  'morning-chair': {
    title: '椅子早操',
    description: '不用离开椅子，从双脚到肩膀逐一唤醒。',
  },
  'morning-five': {
    title: '晨间5分钟',
    description: '轻快踏步，从肩到髋轻松活动，每天都能坚持。',
  },
  'morning-before-the-family-wakes': {
    title: '趁家人还没醒',
    description: '从躺着到站直，全程安安静静。',
  },
  'morning-slow-flow': {
    title: '晨间舒缓太极',
    description: '用缓慢的重心转移和太极，平静地开始一天。',
  },
  'morning-energy': {
    title: '晨间活力操',
    description: '先活动开，再用轻快的步伐和深蹲热起来，无跳跃。',
  },
  'morning-head-to-toe': {
    title: '晨间全身唤醒',
    description: '从垫上开始，以站姿结束，让全身醒过来。',
  },
  'loosen-neck-shoulders': {
    title: '肩颈放松',
    description: '缓慢绕肩、转头和轻柔拉伸，松开紧绷的肩膀。',
  },
  'loosen-after-carrying': {
    title: '抱娃后放松',
    description: '抱了一天孩子，让手臂、肩膀和腰背歇一歇。',
  },
  'loosen-before-a-walk': {
    title: '散步前热身',
    description: '出门前，先活动开髋部和脚踝。',
  },
  'loosen-travel-seat': {
    title: '长途座位操',
    description: '在一个座位里就能做的小动作。仅限乘客，驾驶时切勿练习。',
  },
  'loosen-first-day-back': {
    title: '恢复运动第一天',
    description: '轻松重拾运动，练完仍有余力。',
  },
  'loosen-hips': {
    title: '髋部舒展',
    description: '绕环、摆腿加垫上拉伸，活动久坐的髋部。',
  },
  'loosen-upper-back': {
    title: '开胸展背',
    description: '前倾了一整天，伸一伸、展一展、转一转。',
  },
  'loosen-whole-body': {
    title: '全身灵活性训练',
    description: '大幅度的弓步、转体和拉伸，适合活动自如的人。',
  },
  'relax-three-minute-calm': {
    title: '静心3分钟',
    description: '松开肩膀和下颌，再让呼吸慢下来。',
  },
  'relax-bedtime-five': {
    title: '睡前5分钟',
    description: '在床上或垫上，轻轻摆动，静静呼吸。',
  },
  'relax-tired-legs': {
    title: '疲劳双腿放松',
    description: '活动脚踝，拉伸大腿，再把脚抬高歇一歇。',
  },
  'relax-evening-chair': {
    title: '晚间椅子拉伸',
    description: '从颈部到双腿慢慢拉伸，不用坐卧到地上。',
  },
  'relax-after-sport': {
    title: '散步运动后放松',
    description: '趁身体还热，放慢节奏，拉伸双腿和胸部。',
  },
  'relax-after-bath': {
    title: '浴后拉伸',
    description: '擦干身体、站稳之后，慢慢舒展髋部和双腿。',
  },
  'relax-wind-down': {
    title: '睡前舒缓',
    description: '先在椅子上卸下一天的疲惫，再躺下静下来。',
  },
  'relax-long-stretch': {
    title: '晚间深度拉伸',
    description: '流畅的动作、充分的拉伸和深度休息，留给空闲的夜晚。',
  },
  'balance-seated-start': {
    title: '坐姿平衡入门',
    description: '不用站起来，也能打好平衡的基础。',
  },
  'balance-daily-five': {
    title: '每日平衡5分钟',
    description: '循序渐进练到单脚站立，随时有东西可扶。',
  },
  'balance-feet-ankles': {
    title: '稳固脚与脚踝',
    description: '锻炼抬起脚尖、稳住步伐的肌肉。',
  },
  'balance-chair-to-standing': {
    title: '从坐到站',
    description: '练习从椅子上起身，再稳稳站住。',
  },
  'balance-tai-chi': {
    title: '慢而稳的太极',
    description: '缓慢流畅的平衡练习。手边请备好稳固的支撑物。',
  },
  'balance-confident-walking': {
    title: '自信行走',
    description: '沿着墙侧走、倒走、脚跟接脚尖走。适合无需辅助就能行走的人。',
  },
  'balance-strong-and-steady': {
    title: '有力又稳当',
    description: '一套练到腿部力量和平衡，每周3天。',
  },
  'balance-challenge': {
    title: '平衡挑战',
    description: '单腿动作加直线行走，适合步态稳、近期没跌倒过的人。',
  },
  'desk-quick-reset': {
    title: '工位快速放松',
    description: '不引人注意的小动作，两场会议之间就能做。',
  },
  'desk-eyes-neck': {
    title: '护眼护颈小憩',
    description: '把视线从屏幕上移开，让颈部和眼睛歇一歇。',
  },
  'desk-hands-wrists': {
    title: '手部与手腕放松',
    description: '活动、拉伸整天打字和滑屏的双手。',
  },
  'desk-stand-up': {
    title: '起身动一动',
    description: '离开椅子，让双腿重新动起来。',
  },
  'desk-sit-tall': {
    title: '坐姿挺拔',
    description: '开始含胸驼背时，活动脊柱，打开胸口。',
  },
  'desk-afternoon-lift': {
    title: '午后提神',
    description: '踏步、出拳加桌边俯卧撑，赶走午饭后的困意。',
  },
  'desk-end-of-day': {
    title: '下班放松',
    description: '放松双手、颈部和腰背，把工作放下。',
  },
  'desk-lunch-break': {
    title: '午休全身练',
    description: '穿着上班的衣服，也能做关节活动、力量和拉伸。',
  },
  'back-standing-break': {
    title: '站姿腰背放松',
    description: '轻松的站姿动作，活动太久没动的腰背。',
  },
  'back-chair': {
    title: '椅上腰背养护',
    description: '幅度小又舒服的腰背动作，全程坐着完成。',
  },
  'back-gentle-day': {
    title: '腰背发僵的日子',
    description: '幅度最小的卷动和摆动，适合你熟悉的轻微僵硬。',
  },
  'back-after-birth': {
    title: '产后温和核心',
    description: '呼吸、盆底肌和轻度腹部练习，经助产士或医生同意后再开始。',
  },
  'back-evening-ease': {
    title: '晚间腰背舒缓',
    description: '久坐或搬抬了一天，让腰背动一动、伸一伸、歇一歇。',
  },
  'back-steady-core': {
    title: '护腰核心稳定',
    description: '用短时间的支撑练到躯干各个方向，适合腰背状态平稳的日子。',
  },
  'back-foundations': {
    title: '腰背养护基础',
    description: '稳妥的入门课程，从椅子上开始，再转到垫上。',
  },
  'back-lift-and-carry': {
    title: '搬抬力量训练',
    description: '练出日常搬抬所需的腿部和躯干力量。',
  },
  'knee-before-you-stand': {
    title: '起身前活动膝盖',
    description: '离开座位前，先让僵硬的膝盖动起来。',
  },
  'knee-lying-basics': {
    title: '躺着练膝盖基础',
    description: '轻松锻炼大腿，膝盖不用承重。',
  },
  'knee-standing-five': {
    title: '护膝5分钟',
    description: '扶着支撑物，做浅屈膝和髋部练习。',
  },
  'knee-chair-strength': {
    title: '边看电视边练膝',
    description: '坐在稳固的椅子上，一边看节目一边强化大腿。',
  },
  'knee-friendly-cardio': {
    title: '膝盖友好有氧',
    description: '温和地提高心率，不跳也不蹲。',
  },
  'knee-hip-support': {
    title: '强髋稳膝',
    description: '躺着抬腿，锻炼支撑膝盖的肌肉。',
  },
  'knee-foundations': {
    title: '膝盖养护基础',
    description: '坐着或扶着做的入门力量练习，每周3天。',
  },
  'knee-ready-for-stairs': {
    title: '为上下楼做准备',
    description: '基础动作觉得轻松后，再练上下台阶所需的力量和控制。',
  },
  'strength-one-small-step': {
    title: '先迈一小步',
    description: '一个推的动作、一个腿部动作，再加一个拉伸，今天这样就够了。',
  },
  'strength-nap-time': {
    title: '趁娃午睡练力量',
    description: '趁宝宝睡着，安静地做深蹲和俯卧撑。',
  },
  'strength-chair-workout': {
    title: '椅子全身训练',
    description: '坐着轮流锻炼手臂和双腿，保持还能说话的节奏。',
  },
  'strength-no-jump-cardio': {
    title: '无跳跃有氧',
    description: '两轮踏步加出拳，不会吵到邻居。',
  },
  'strength-core-challenge': {
    title: '核心挑战',
    description: '各个方向的平板支撑，适合有运动基础、腰背和手腕无不适的人。',
  },
  'strength-beginner-full-body': {
    title: '新手全身训练',
    description: '你的第一套力量训练，有墙和垫子帮忙。',
  },
  'strength-full-body': {
    title: '全身力量训练',
    description: '练腿、手臂和躯干，每周2到3天，不用去健身房。',
  },
  'strength-power-circuit': {
    title: '爆发力循环训练',
    description: '跳跃、弓步加平板支撑，适合体能好、空间充足的人。',
  },
};
