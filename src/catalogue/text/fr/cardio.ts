import type { ExerciseTextById } from '../../catalogueText';

export const cardio: ExerciseTextById = {
  'seated-march': {
    name: 'Marche assise',
    aliases: ['marche sur chaise'],
    steps: [
      'Asseyez-vous le dos droit, sans toucher le dossier.',
      'Levez un peu un pied, reposez-le, puis levez l’autre.',
      'Marchez à environ un pas par seconde, en balançant le bras opposé plié.',
    ],
    formTips: ['Dos droit, posez les pieds en douceur.', 'Gardez un rythme qui vous permet de parler.'],
    cautions: [
      'Levez moins haut si la hanche ou l’aine pince.',
      'Avec une prothèse de hanche, consultez d’abord votre équipe soignante et gardez les genoux plus bas que les hanches.',
    ],
    smallerVersion: 'Levez seulement les talons tour à tour, les mains sur les cuisses.',
  },
  'seated-punch': {
    name: 'Boxe sur chaise',
    aliases: ['coups de poing assis', 'boxe assise'],
    steps: [
      'Asseyez-vous le dos droit, les poings souples devant la poitrine.',
      'Lancez un poing devant vous à hauteur de poitrine, puis ramenez-le.',
      'Alternez les bras, environ un coup par seconde.',
    ],
    formTips: ['Arrêtez le coup avant de verrouiller le coude.', 'Expirez en frappant, les épaules basses.'],
    cautions: ['Si une épaule fait mal, frappez plus bas et plus lentement.'],
    smallerVersion: 'Avancez lentement le bras à hauteur de taille, à mi-chemin seulement.',
  },
  'march-in-place': {
    name: 'Marche sur place',
    aliases: ['marcher à la maison'],
    steps: [
      'Tenez-vous debout, dos droit, pieds écartés de la largeur du bassin.',
      'Levez un pied puis l’autre, à une allure de promenade.',
      'Balancez le bras opposé plié à chaque pas.',
      'Ralentissez peu à peu avant de vous arrêter.',
    ],
    formTips: [
      'Posez les pieds en douceur, regard devant.',
      'Vous devez vous réchauffer tout en pouvant encore parler.',
    ],
    cautions: [
      'En cas d’instabilité, marchez près d’un mur ou d’un plan de travail, et évitez les chaussettes glissantes.',
    ],
    smallerVersion: 'Tenez-vous à un plan de travail et décollez à peine les pieds.',
  },
  'step-touch': {
    name: 'Pas de côté touché',
    aliases: ['step touch', 'pas latéral'],
    steps: [
      'Le dos droit, faites un pas à droite en ouvrant les bras bas sur les côtés.',
      'Touchez le sol de la pointe gauche près du pied droit en refermant les bras.',
      'Faites un pas à gauche, touchez de la pointe droite et gardez un rythme tranquille.',
    ],
    formTips: ['Genoux souples, faites des pas légers.', 'Levez les pieds au lieu de les traîner.'],
    cautions: ['Dégagez le sol des deux côtés et gardez un appui fixe à portée de main.'],
    smallerVersion: 'Faites de petits pas, les mains sur un plan de travail.',
  },
  'heel-dig': {
    name: 'Talons devant et biceps',
    aliases: ['touchés de talon', 'flexion des bras'],
    steps: [
      'Tenez-vous debout, genoux souples, bras le long du corps.',
      'Posez le talon droit devant, pointe levée, en ramenant les deux poings aux épaules.',
      'Ramenez le pied et baissez les bras.',
      'Posez le talon gauche devant et continuez en alternant.',
    ],
    formTips: ['Le poids reste sur le pied d’appui.', 'Posez légèrement le talon, les coudes près du corps.'],
    cautions: ['Restez près d’un mur, sur un sol non glissant, et appuyez-vous en cas d’instabilité.'],
    smallerVersion: 'Laissez les bras au repos et posez le talon près de vous.',
  },
  'step-jack': {
    name: 'Jumping jacks sans saut',
    aliases: ['step jacks', 'pantin sans saut'],
    steps: [
      'Tenez-vous debout, pieds joints, bras le long du corps.',
      'Pointez le pied droit sur le côté en levant les deux bras au-dessus de la tête.',
      'Ramenez le pied et les bras.',
      'Pointez à gauche et continuez d’un côté à l’autre.',
    ],
    formTips: ['Gardez toujours un pied au sol.', 'Gardez le genou d’appui souple et le souffle régulier.'],
    cautions: [
      'Si les épaules font mal, levez les bras seulement à une hauteur confortable.',
      'Prévoyez de la place pour les bras et les pieds, près d’un appui fixe.',
    ],
    smallerVersion: 'Pointez plus près et levez les bras à hauteur de taille seulement.',
  },
  'cross-knee-lift': {
    name: 'Main au genou opposé',
    aliases: ['marche croisée', 'montées de genoux croisées'],
    steps: [
      'Tenez-vous debout, dos droit, les mains à hauteur d’épaules.',
      'Levez le genou droit à hauteur de hanche et touchez-le de la main gauche, en tournant un peu.',
      'Reposez le pied.',
      'Touchez le genou gauche de la main droite et continuez en alternant.',
    ],
    formTips: ['Montez le genou sans baisser la poitrine.', 'Expirez à chaque contact.'],
    cautions: [
      'Restez à portée d’un mur et levez moins haut si vous vacillez.',
      'En cas d’ostéoporose ou de prothèse de hanche, gardez le genou bas et ne tournez pas.',
      'Arrêtez si le dos fait mal ou si la douleur gagne la jambe.',
    ],
    smallerVersion: 'Levez le genou à mi-hauteur et touchez plutôt la cuisse.',
  },
  'shadow-boxing': {
    name: 'Boxe dans le vide',
    aliases: ['shadow boxing', 'coups de poing'],
    steps: [
      'Écartez les pieds plus que le bassin, genoux souples, poings près du menton.',
      'Frappez en diagonale du bras droit, en tournant un peu et en pivotant le talon droit.',
      'Ramenez-le, puis frappez du bras gauche en pivotant le talon gauche.',
      'Continuez, environ un coup par seconde.',
    ],
    formTips: ['Laissez le talon pivoter à chaque coup.', 'Gardez les coudes un peu pliés et expirez en frappant.'],
    cautions: [
      'En cas d’ostéoporose ou de mal de dos, frappez devant vous sans tourner ; arrêtez si la douleur descend dans la jambe.',
      'Frappez plus bas et plus doucement si une épaule fait mal.',
    ],
    smallerVersion: 'Restez de face et donnez des coups lents et courts.',
  },
  'skater-step': {
    name: 'Pas du patineur',
    aliases: ['patineur sans saut', 'skater'],
    steps: [
      'Faites un grand pas à droite et pliez un peu ce genou.',
      'Pointez le pied gauche en diagonale derrière vous, en balançant les bras à droite.',
      'Faites un pas à gauche et pointez le pied droit derrière.',
      'Continuez d’un côté à l’autre sans sauter.',
    ],
    formTips: ['Le genou plié reste au-dessus du pied.', 'Reculez un peu les hanches et gardez la poitrine haute.'],
    cautions: [
      'Si les genoux font mal, raccourcissez le pas et pliez moins.',
      'Choisissez un sol dégagé et non glissant, près d’un appui fixe.',
      'Avec une prothèse de hanche, pointez à côté du pied au lieu de croiser derrière.',
    ],
    smallerVersion: 'Faites de plus petits pas et pointez près du pied d’appui.',
  },
  'jumping-jack': {
    name: 'Jumping jacks',
    aliases: ['sauts en étoile', 'sauts écartés', 'pantin'],
    steps: [
      'Tenez-vous debout, pieds joints, bras baissés.',
      'Sautez en écartant les pieds plus que les épaules, les bras montant au-dessus de la tête.',
      'Sautez pour les resserrer en baissant les bras.',
      'Continuez à un rythme régulier.',
    ],
    formTips: ['Atterrissez sans bruit, genoux souples.', 'Sautez bas et respirez régulièrement.'],
    cautions: [
      'Ne sautez pas en cas d’ostéoporose, de prothèse articulaire, de grossesse ou dans les 3 mois suivant un accouchement.',
      'Remplacez les sauts par des pas en cas de mal aux genoux ou au dos, ou de fuites urinaires ; si les épaules font mal, levez moins les bras.',
      'Portez des chaussures qui maintiennent le pied, sur un sol dégagé et non glissant, près d’un mur.',
    ],
    smallerVersion: 'Écartez un pied à la fois au lieu de sauter.',
  },
  'high-knee-jog': {
    name: 'Montées de genoux',
    aliases: ['course sur place', 'genoux hauts'],
    steps: [
      'Le dos droit, commencez à trottiner sur place.',
      'Montez chaque genou vers la hauteur de la hanche, en lançant le bras opposé.',
      'Atterrissez en douceur sur l’avant du pied.',
      'Repassez à la marche avant de vous arrêter.',
    ],
    formTips: [
      'Buste droit, foulées rapides et silencieuses.',
      'Ralentissez si vous ne pouvez plus dire quelques mots.',
    ],
    cautions: [
      'Marchez au lieu de courir en cas d’ostéoporose, de prothèse articulaire, de grossesse ou dans les 3 mois suivant un accouchement.',
      'Cessez de courir en cas de mal aux genoux ou au dos, de fuites ou de pesanteur pelvienne.',
      'Courez avec des chaussures antidérapantes, sur un sol dégagé, près d’un appui fixe.',
    ],
    smallerVersion: 'Marchez d’un bon pas, les genoux à une hauteur confortable.',
  },
  'mountain-climber': {
    name: 'Mountain climbers lents',
    aliases: ['grimpeur', 'escaladeur'],
    steps: [
      'À quatre pattes, reculez les pieds jusqu’à la planche bras tendus.',
      'Amenez le genou droit vers la poitrine, puis reposez le pied derrière.',
      'Faites de même avec le genou gauche.',
      'Alternez lentement, toujours un pied sur le tapis.',
    ],
    formTips: ['Bassin à hauteur des épaules.', 'Gardez les mains sous les épaules et expirez en ramenant le genou.'],
    cautions: [
      'Si les poignets ou les épaules font mal, posez les mains sur une table fixe.',
      'Reposez-vous si le dos se creuse ou fait mal ; arrêtez si la douleur descend dans la jambe.',
      'À éviter en cas de prothèse de hanche, de grossesse ou si le ventre bombe après un accouchement.',
    ],
    smallerVersion: 'Appuyez-vous sur un plan de travail fixe et montez chaque genou à moitié.',
  },
  'squat-jump': {
    name: 'Petits squats sautés',
    aliases: ['squat sauté', 'jump squat'],
    steps: [
      'Pieds écartés de la largeur des épaules, descendez en demi-squat, les bras en arrière.',
      'Lancez les bras devant et faites un petit saut.',
      'Atterrissez en douceur, genoux pliés.',
      'Redressez-vous et stabilisez-vous avant le saut suivant.',
    ],
    formTips: [
      'Atterrissez sans bruit, genoux dans l’axe des pieds.',
      'Un petit saut suffit ; comptez environ 3 secondes pour chacun.',
    ],
    cautions: [
      'Ne sautez pas en cas d’ostéoporose, de prothèse articulaire, de grossesse ni pendant au moins 3 mois après un accouchement.',
      'Arrêtez si la réception fait mal aux genoux ou au dos, ou provoque des fuites.',
      'Sautez sur un sol ferme et dégagé, avec des chaussures qui maintiennent le pied et un mur à portée de main.',
    ],
    smallerVersion: 'Montez sur la pointe des pieds au lieu de quitter le sol.',
  },
};
