import type { CourseTextById } from '../../catalogueText';

export const courses: CourseTextById = {
  'morning-in-bed': {
    title: 'Réveil au lit',
    description: 'Respirez, étirez-vous et entrez doucement dans la journée avant de vous lever.',
  },
  'morning-three-minute-start': {
    title: 'Départ en trois minutes',
    description: 'Une marche facile et de grands étirements pour les matins pressés.',
  },
  'morning-chair': {
    title: 'Réveil sur chaise',
    description: 'Réveillez-vous des pieds aux épaules sans quitter votre chaise.',
  },
  'morning-five': {
    title: 'Cinq minutes du matin',
    description: 'Marche légère et mouvements faciles, des épaules aux hanches, à faire chaque jour.',
  },
  'morning-before-the-family-wakes': {
    title: 'Quand la maison dort',
    description: 'Des mouvements silencieux, de la position allongée à la station debout.',
  },
  'morning-slow-flow': {
    title: 'Matin tout en lenteur',
    description: 'Commencez la journée au calme, entre lents transferts de poids et tai-chi.',
  },
  'morning-energy': {
    title: 'Énergie du matin',
    description: 'Déliez-vous, puis réchauffez-vous avec des pas vifs et des squats. Sans sauts.',
  },
  'morning-head-to-toe': {
    title: 'Réveil de la tête aux pieds',
    description: 'Commencez sur le tapis et finissez debout, tout le corps éveillé.',
  },
  'loosen-neck-shoulders': {
    title: 'Cou et épaules déliés',
    description: 'Roulements, rotations lentes et étirements légers pour épaules tendues.',
  },
  'loosen-after-carrying': {
    title: 'Après avoir porté bébé',
    description: 'Offrez une pause à vos bras, vos épaules et votre dos après tant de portage.',
  },
  'loosen-before-a-walk': {
    title: 'Avant la marche',
    description: 'Échauffez les hanches et les chevilles avant de sortir.',
  },
  'loosen-travel-seat': {
    title: 'Pause long trajet',
    description: 'De petits mouvements à faire sur son siège. Pour les passagers, jamais au volant.',
  },
  'loosen-first-day-back': {
    title: 'Jour de reprise',
    description: 'Un retour facile à l’exercice, qui vous laisse de l’énergie en réserve.',
  },
  'loosen-hips': {
    title: 'Libérez vos hanches',
    description: 'Cercles, balancements et étirements au sol pour des hanches restées trop longtemps pliées.',
  },
  'loosen-upper-back': {
    title: 'Ouvrir le haut du corps',
    description: 'Étirez, ouvrez et tournez le buste après une journée le dos courbé.',
  },
  'loosen-whole-body': {
    title: 'Mobilité complète',
    description: 'Grandes fentes, rotations et étirements, si vous bougez avec aisance.',
  },
  'relax-three-minute-calm': {
    title: 'Trois minutes de calme',
    description: 'Relâchez les épaules et la mâchoire, puis ralentissez le souffle.',
  },
  'relax-bedtime-five': {
    title: 'Cinq minutes au coucher',
    description: 'Bercements doux et respiration calme, au lit ou sur un tapis.',
  },
  'relax-tired-legs': {
    title: 'Repos des jambes fatiguées',
    description: 'Bougez les chevilles, étirez les cuisses, puis surélevez les pieds.',
  },
  'relax-evening-chair': {
    title: 'Étirements du soir sur chaise',
    description: 'Des étirements tranquilles du cou aux jambes, sans descendre au sol.',
  },
  'relax-after-sport': {
    title: 'Retour au calme',
    description: 'Après la marche ou le sport, ralentissez et étirez jambes et poitrine à chaud.',
  },
  'relax-after-bath': {
    title: 'Étirements après le bain',
    description: 'De longs étirements doux des hanches et des jambes, une fois au sec et bien stable.',
  },
  'relax-wind-down': {
    title: 'Vers le sommeil',
    description: 'Relâchez les tensions sur une chaise, puis allongez-vous et laissez venir le calme.',
  },
  'relax-long-stretch': {
    title: 'Longs étirements du soir',
    description: 'Mouvements fluides, longs étirements et repos profond pour une soirée libre.',
  },
  'balance-seated-start': {
    title: 'Équilibre sur chaise',
    description: 'Posez les bases de l’équilibre sans vous lever.',
  },
  'balance-daily-five': {
    title: 'Cinq minutes d’équilibre',
    description: 'Progressez chaque jour jusqu’à tenir sur une jambe, un appui toujours à portée de main.',
  },
  'balance-feet-ankles': {
    title: 'Pieds et chevilles stables',
    description: 'Entraînez les muscles qui relèvent le pied et assurent le pas.',
  },
  'balance-chair-to-standing': {
    title: 'Se lever de sa chaise',
    description: 'Exercez-vous à vous lever d’une chaise et à trouver vos appuis.',
  },
  'balance-tai-chi': {
    title: 'Tai-chi lent et stable',
    description: 'Un travail d’équilibre lent et fluide. Gardez un appui solide à portée de main.',
  },
  'balance-confident-walking': {
    title: 'Marcher en confiance',
    description: 'De côté, à reculons et talon-pointe le long d’un mur. Si vous marchez sans aide.',
  },
  'balance-strong-and-steady': {
    title: 'Force et stabilité',
    description: 'Force des jambes et équilibre en une séance, trois jours par semaine.',
  },
  'balance-challenge': {
    title: 'Défi équilibre',
    description: 'Travail sur une jambe et marche en ligne, si vous êtes stable et sans chute récente.',
  },
  'desk-quick-reset': {
    title: 'Pause express au bureau',
    description: 'Des mouvements discrets entre deux réunions.',
  },
  'desk-eyes-neck': {
    title: 'Pause écran : yeux et cou',
    description: 'Quittez l’écran du regard et reposez le cou et les yeux.',
  },
  'desk-hands-wrists': {
    title: 'Pause mains et poignets',
    description: 'Bougez et étirez ces mains qui tapent et font défiler toute la journée.',
  },
  'desk-stand-up': {
    title: 'Debout, on bouge',
    description: 'Quittez votre chaise et remettez les jambes en route.',
  },
  'desk-sit-tall': {
    title: 'Redressez-vous',
    description: 'Mobilisez la colonne et ouvrez la poitrine quand le dos s’affaisse.',
  },
  'desk-afternoon-lift': {
    title: 'Tonus de l’après-midi',
    description: 'Marche, boxe et pompes sur table contre le coup de barre d’après-repas.',
  },
  'desk-end-of-day': {
    title: 'Fin de journée de travail',
    description: 'Détendez les mains, le cou et le dos, et laissez le travail derrière vous.',
  },
  'desk-lunch-break': {
    title: 'Tout le corps à midi',
    description: 'Mobilité, renforcement et étirements à faire en tenue de travail.',
  },
  'back-standing-break': {
    title: 'Pause dos debout',
    description: 'Des mouvements faciles, debout, pour un dos resté trop longtemps immobile.',
  },
  'back-chair': {
    title: 'Soin du dos sur chaise',
    description: 'De petits mouvements confortables pour le dos, tous en position assise.',
  },
  'back-gentle-day': {
    title: 'Les jours de dos raide',
    description: 'De toutes petites bascules, pour une légère raideur que vous connaissez bien.',
  },
  'back-after-birth': {
    title: 'Gainage doux post-partum',
    description: 'Souffle, périnée et abdos légers, avec l’accord de votre sage-femme ou médecin.',
  },
  'back-evening-ease': {
    title: 'Détente du dos le soir',
    description: 'Bougez, étirez et reposez le dos après une journée assise ou à porter des charges.',
  },
  'back-steady-core': {
    title: 'Gainage pour le dos',
    description: 'De courts maintiens pour tout le tronc, les jours où le dos est tranquille.',
  },
  'back-foundations': {
    title: 'Les bases pour le dos',
    description: 'Une première séance prudente, qui commence sur chaise et se poursuit sur le tapis.',
  },
  'back-lift-and-carry': {
    title: 'Soulever et porter',
    description: 'Renforcez les jambes et le tronc pour les charges du quotidien.',
  },
  'knee-before-you-stand': {
    title: 'Avant de vous lever',
    description: 'Dérouillez des genoux raides avant de quitter votre siège.',
  },
  'knee-lying-basics': {
    title: 'Genoux : les bases au sol',
    description: 'Un travail léger des cuisses, sans poids sur les genoux.',
  },
  'knee-standing-five': {
    title: 'Cinq minutes pour les genoux',
    description: 'Petites flexions et travail des hanches, avec un appui.',
  },
  'knee-chair-strength': {
    title: 'Genoux solides devant la télé',
    description: 'Renforcez les cuisses sur une chaise ferme pendant votre émission.',
  },
  'knee-friendly-cardio': {
    title: 'Cardio doux pour les genoux',
    description: 'Faites monter le pouls en douceur, sans sauts ni squats.',
  },
  'knee-hip-support': {
    title: 'Hanches fortes, genoux stables',
    description: 'Des levers de jambe au sol pour les muscles qui soutiennent les genoux.',
  },
  'knee-foundations': {
    title: 'Les bases pour les genoux',
    description: 'Renforcement sur chaise et avec appui pour débuter, trois jours par semaine.',
  },
  'knee-ready-for-stairs': {
    title: 'Objectif escaliers',
    description: 'Gagnez en force et en contrôle pour les marches, une fois les bases devenues faciles.',
  },
  'strength-one-small-step': {
    title: 'Un petit pas',
    description: 'Une poussée, un exercice de jambes, un étirement. C’est assez pour aujourd’hui.',
  },
  'strength-nap-time': {
    title: 'Renfo pendant la sieste',
    description: 'Squats et pompes silencieux pendant que votre enfant dort.',
  },
  'strength-chair-workout': {
    title: 'Gym complète sur chaise',
    description: 'Travaillez bras et jambes tour à tour, sur chaise, à un rythme qui permet de parler.',
  },
  'strength-no-jump-cardio': {
    title: 'Cardio sans sauts',
    description: 'Deux séries de pas et de boxe qui ne dérangeront pas les voisins.',
  },
  'strength-core-challenge': {
    title: 'Défi gainage',
    description:
      'Des planches sous tous les angles, si vous avez de l’expérience, sans douleur au dos ni aux poignets.',
  },
  'strength-beginner-full-body': {
    title: 'Tout le corps pour débuter',
    description: 'Votre première séance de renforcement, avec l’aide d’un mur et d’un tapis.',
  },
  'strength-full-body': {
    title: 'Renforcement complet',
    description: 'Jambes, bras et tronc, deux ou trois jours par semaine. Sans salle de sport.',
  },
  'strength-power-circuit': {
    title: 'Circuit puissance',
    description: 'Sauts, fentes et planches, si vous êtes en forme et avez de la place.',
  },
};
