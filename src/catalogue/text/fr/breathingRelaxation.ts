import type { ExerciseTextById } from '../../catalogueText';

export const breathingRelaxation: ExerciseTextById = {
  'belly-breathing': {
    name: 'Respiration abdominale',
    aliases: ['respiration ventrale', 'respiration diaphragmatique'],
    steps: [
      'Allongez-vous sur le dos, genoux pliés, une main sur la poitrine, l’autre sur le ventre.',
      'Inspirez par le nez de façon que la main du ventre se soulève.',
      'Expirez lentement et sentez-la redescendre.',
      'Continuez à votre rythme, sans effort.',
    ],
    formTips: [
      'Le ventre se soulève, la poitrine reste calme.',
      'De petites respirations suffisent ; inutile de remplir les poumons.',
    ],
    cautions: [
      'Si la tête vous tourne, reprenez votre respiration normale.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, respirez ainsi en position assise ou sur le côté.',
      'Avec une prothèse de hanche, allongez-vous sur un lit ferme ou restez sur une chaise.',
    ],
    smallerVersion: 'Sentez simplement la main bouger, sans modifier votre souffle.',
  },
  'long-exhale-breathing': {
    name: 'Expiration longue',
    aliases: ['lèvres pincées', 'respiration apaisante'],
    steps: [
      'Asseyez-vous, le dos soutenu, les épaules détendues.',
      'Inspirez par le nez environ 3 secondes.',
      'Expirez environ 6 secondes, les lèvres légèrement pincées.',
      'Enchaînez sans pause avec la respiration suivante.',
    ],
    formTips: [
      'Soufflez doucement, comme sur une soupe.',
      'Raccourcissez le compte plutôt que de forcer pour le finir.',
    ],
    cautions: ['Reprenez votre respiration habituelle si la tête vous tourne ou si vous manquez d’air.'],
    smallerVersion: 'Inspirez 2 secondes et expirez 3 secondes.',
  },
  'side-rib-breathing': {
    name: 'Respiration costale',
    aliases: ['respiration thoracique', 'respiration latérale'],
    steps: [
      'Asseyez-vous le dos droit et entourez le bas des côtes avec les mains.',
      'Inspirez et sentez les côtes s’élargir dans vos mains.',
      'Expirez et sentez-les se resserrer.',
      'Continuez à respirer lentement, sans forcer.',
    ],
    formTips: ['Respirez en largeur, les épaules basses.', 'Gardez les mains légères pour laisser bouger les côtes.'],
    cautions: [
      'Respirez de nouveau normalement si la tête vous tourne.',
      'Si inspirer fait mal dans la poitrine, arrêtez et demandez une aide médicale.',
    ],
    smallerVersion: 'Posez les mains sur les cuisses et intercalez des respirations ordinaires entre les grandes.',
  },
  'tense-and-release': {
    name: 'Contracter et relâcher',
    aliases: ['relaxation progressive', 'Jacobson'],
    steps: [
      'Allongez-vous confortablement sur le dos, les bras le long du corps.',
      'Contractez légèrement les pieds 5 secondes, puis relâchez-les 10 secondes.',
      'Faites de même avec les cuisses, puis les mains, puis les épaules.',
      'Reposez-vous et observez vos sensations.',
    ],
    formTips: [
      'Contractez légèrement, sans cesser de respirer.',
      'Relâchez sur une expiration et sentez la différence.',
    ],
    cautions: [
      'Passez toute zone blessée ou sujette aux crampes.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, allongez-vous sur le côté pour cet exercice.',
      'Avec une prothèse de hanche, allongez-vous sur un lit ferme ou restez sur une chaise.',
    ],
    smallerVersion: 'Contractez et relâchez seulement les mains.',
  },
  'body-scan': {
    name: 'Scan corporel',
    aliases: ['body scan', 'savasana', 'méditation'],
    steps: [
      'Allongez-vous confortablement sur le dos, les yeux fermés ou mi-clos.',
      'Sentez vos pieds et laissez-les devenir lourds.',
      'Déplacez lentement l’attention dans les jambes, le dos, les bras et les épaules, jusqu’au visage.',
      'Ouvrez les yeux et roulez sur le côté avant de vous lever.',
    ],
    formTips: [
      'Si l’esprit s’évade, ramenez-le doucement.',
      'Il n’y a rien à changer ; un oreiller sous les genoux peut être agréable.',
    ],
    cautions: [
      'Si vous concentrer sur le corps vous angoisse, ouvrez les yeux et regardez autour de vous.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, reposez-vous sur le côté, un oreiller entre les genoux.',
      'Avec une prothèse de hanche, reposez-vous sur un lit et consultez votre équipe soignante avant de vous mettre sur le côté.',
    ],
    smallerVersion: 'Sentez seulement vos pieds et vos mains pendant quelques respirations.',
  },
  'distance-gaze': {
    name: 'Regarder au loin',
    aliases: ['pause visuelle', 'règle 20-20-20'],
    steps: [
      'Asseyez-vous confortablement et quittez l’écran des yeux.',
      'Choisissez un point au fond de la pièce ou par la fenêtre.',
      'Posez-y le regard au moins 20 secondes, en clignant lentement des yeux.',
    ],
    formTips: ['Fermez bien les paupières en clignant.', 'Détendez le front au lieu de plisser les yeux.'],
    cautions: [
      'Ne regardez jamais le soleil ni une lumière vive.',
      'Consultez rapidement en cas de douleur aux yeux ou de changement soudain de la vue.',
    ],
    smallerVersion: 'Fermez les yeux quelques respirations, puis regardez au fond de la pièce.',
  },
  'eye-palming': {
    name: 'Paumes sur les yeux',
    aliases: ['palming', 'yoga des yeux'],
    steps: [
      'Asseyez-vous à une table et frottez vos paumes pour les réchauffer.',
      'Posez les coudes sur la table et fermez les yeux.',
      'Couvrez les yeux de vos mains en coque et respirez lentement.',
      'Baissez les mains et rouvrez les yeux peu à peu.',
    ],
    formTips: [
      'Posez les mains sur les os autour des yeux.',
      'Laissez la mâchoire et les épaules se détendre dans le noir.',
    ],
    cautions: [
      'Ayez les mains propres, retirez vos lunettes et n’appuyez jamais sur les yeux.',
      'En cas d’infection ou d’opération récente des yeux, n’approchez pas les mains et fermez simplement les yeux.',
    ],
    smallerVersion: 'Fermez simplement les yeux, les mains sur les cuisses.',
  },
  'jaw-release': {
    name: 'Détente de la mâchoire',
    aliases: ['desserrer les dents', 'ATM'],
    steps: [
      'Asseyez-vous le dos droit et posez le bout de la langue derrière les incisives du haut.',
      'Laissez la mâchoire s’ouvrir d’un doigt en 3 secondes.',
      'Fermez les lèvres en laissant les dents un peu écartées.',
      'Respirez tranquillement et recommencez.',
    ],
    formTips: ['Laissez tomber la mâchoire, sans forcer.', 'Gardez les joues et le front détendus.'],
    cautions: ['Arrêtez si la mâchoire fait mal ou accroche, et voyez un dentiste ou un médecin si elle se bloque.'],
    smallerVersion: 'Gardez les lèvres fermées et desserrez simplement les dents.',
  },
  'arm-sweep-breathing': {
    name: 'Grande respiration avec les bras',
    aliases: ['respiration profonde'],
    steps: [
      'Asseyez-vous le dos droit, les bras relâchés le long du corps.',
      'Inspirez 4 secondes en montant les bras par les côtés en un large V, paumes vers le haut.',
      'Tournez les paumes vers le bas et baissez les bras en expirant 5 secondes.',
    ],
    formTips: ['Le souffle donne le rythme aux bras.', 'Gardez le cou long quand les bras montent.'],
    cautions: [
      'Levez les bras seulement tant que les épaules restent à l’aise.',
      'Si la tête vous tourne, reposez les bras et respirez normalement.',
    ],
    smallerVersion: 'Levez les mains à hauteur de poitrine seulement, coudes pliés.',
  },
  'shake-out': {
    name: 'Secouer les bras',
    aliases: ['relâcher les bras', 'secouer les mains'],
    steps: [
      'Tenez-vous debout, pieds écartés de la largeur du bassin, genoux souples.',
      'Secouez souplement les mains et les avant-bras 5 secondes, en les montant à la poitrine puis en les baissant.',
      'Restez immobile 3 secondes, puis secouez de nouveau.',
    ],
    formTips: [
      'Secouez comme pour chasser des gouttes d’eau.',
      'Pendant la pause, relâchez les épaules et sentez vos mains.',
    ],
    cautions: ['Si un poignet, un coude ou une épaule est blessé ou gonflé, laissez ce bras immobile.'],
    smallerVersion: 'Asseyez-vous et remuez lentement les doigts.',
  },
  'legs-on-chair': {
    name: 'Repos jambes sur une chaise',
    aliases: ['jambes surélevées', 'repos lombaire'],
    steps: [
      'Allongez-vous sur le dos, les hanches près d’une chaise.',
      'Levez une jambe à la fois et posez les deux mollets sur le siège.',
      'Laissez les bras le long du corps, paumes vers le haut, et respirez lentement.',
      'Baissez une jambe à la fois, puis roulez sur le côté.',
    ],
    formTips: [
      'La chaise porte tout le poids des jambes.',
      'Gardez les genoux au-dessus des hanches et laissez le dos se déposer.',
    ],
    cautions: [
      'Asseyez-vous si le souffle vous manque, et relevez-vous lentement ensuite.',
      'En cas de glaucome, de maladie cardiaque ou de prothèse de hanche, consultez d’abord votre équipe soignante.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, surélevez plutôt les pieds en position assise.',
    ],
    smallerVersion: 'Posez les mollets sur une petite pile d’oreillers.',
  },
  'legs-up-the-wall': {
    name: 'Jambes au mur',
    aliases: ['viparita karani', 'jambes en l’air'],
    steps: [
      'Asseyez-vous de profil près d’un mur, puis allongez-vous en pivotant pour lui présenter le bassin.',
      'Les fesses un peu éloignées du mur, montez-y une jambe à la fois.',
      'Reposez-vous, genoux souples et bras relâchés, en respirant lentement.',
      'Pliez les genoux et roulez sur le côté avant de vous asseoir.',
    ],
    formTips: ['Laissez les talons peser contre le mur.', 'Éloignez-vous du mur si l’arrière des cuisses tire.'],
    cautions: [
      'À éviter en cas de glaucome ou de prothèse de hanche, et pendant la grossesse après 16 semaines d’aménorrhée.',
      'Redescendez si le dos fait mal, ou si une douleur ou des fourmillements gagnent la jambe.',
      'En cas de maladie cardiaque ou d’hypertension, consultez d’abord un médecin.',
    ],
    smallerVersion: 'Pliez les genoux et posez les pieds à plat sur le mur.',
  },
  'box-breathing': {
    name: 'Respiration carrée',
    aliases: ['respiration au carré', 'box breathing'],
    steps: [
      'Asseyez-vous confortablement et inspirez en comptant tranquillement jusqu’à 3 ou 4.',
      'Faites une pause de même durée.',
      'Expirez sur la même durée.',
      'Faites une nouvelle pause, puis recommencez.',
    ],
    formTips: [
      'Gardez la gorge détendue pendant les pauses.',
      'Choisissez une durée qui ne vous fait jamais manquer d’air.',
    ],
    cautions: [
      'Supprimez les pauses en cas de grossesse ou de maladie cardiaque ou pulmonaire.',
      'Reprenez une respiration normale en cas d’étourdissement ou d’angoisse.',
    ],
    smallerVersion: 'Comptez jusqu’à 2, en inspirant et en expirant sans pause.',
  },
};
