import type { Messages } from '../messages';

export const home: Messages['home'] = {
  greeting: {
    morning: '좋은 아침이에요',
    lateMorning: '안녕하세요',
    afternoon: '좋은 오후예요',
    evening: '좋은 저녁이에요',
    night: '오늘도 수고하셨어요',
  },
  situation: {
    morning: '아침',
    deskBreak: '업무 중 휴식',
    beforeBed: '자기 전',
  },
  recommendedCourses: '추천 코스',
  noRecommendations: '이 시간대 코스의 모든 운동이 차단되어 있어요. 몇 가지 운동의 차단을 해제하면 추천해 드릴게요.',
  skippedStepCount: {
    one: '운동 %{count}개 건너뜀',
    other: '운동 %{count}개 건너뜀',
  },
  continue: {
    action: '이어서 하기',
    discard: '이어서 하지 않기',
    progress: '%{stepNumber}/%{stepCount}단계 · %{time} 남음',
  },
  feeling: {
    question: '오늘 컨디션은 어때요?',
    label: {
      stiff: '뻐근해요',
      tired: '피곤해요',
      stressed: '스트레스',
      achy: '쑤셔요',
      lively: '활기차요',
    },
    title: {
      stiff: '뻐근함을 풀려면',
      tired: '피곤한 날에는',
      stressed: '마음을 가라앉히려면',
      achy: '쑤시는 날에는 부드럽게',
      lively: '활기찬 날에는',
    },
    reason: {
      stiff: '운동 %{total}개 중 %{matched}개가 풀고 늘리는 동작',
      tired: '운동 %{total}개 중 %{matched}개가 앉거나 누워서 하는 편한 동작',
      stressed: '운동 %{total}개 중 %{matched}개가 느리고 차분한 동작',
      achy: '모든 운동이 쉽고 충격이 적어요',
      lively: '운동 %{total}개 중 %{matched}개가 유산소 또는 근력 운동',
    },
    worksArea: '%{area}: 운동 %{total}개 중 %{matched}개에서 움직여요',
    sparesArea: '%{area}: 부담이 큰 운동이 없어요',
    loadsArea: '%{area}: 운동 %{total}개 중 %{matched}개는 주의하세요',
    seekCare:
      '통증이 날카롭거나 번지거나 심해지면 멈추세요. 다친 뒤에 생겼거나 낫지 않거나 저림, 부기가 함께 있으면 진료를 받으세요.',
    bodyArea: '신체 부위',
    soreArea: '어디가 아픈가요?',
    anyArea: '전신',
    time: '시간',
    anyTime: '상관없음',
    upTo: '%{duration} 이내',
    noRefinedMatch: '이 부위와 시간에 맞는 재생 가능한 코스가 없어요. 시간을 늘리거나 다른 부위를 골라 보세요.',
    allBlocked: '지금 컨디션에 맞는 운동이 모두 차단되어 있어요.',
    showExercises: '맞는 운동 보기',
  },
  recentlyDone: '최근 운동',
  noSessionsTitle: '아직 기록이 없어요',
  noSessionsMessage: '3분이면 충분해요. 재생한 운동이 여기에 표시돼요.',
};
