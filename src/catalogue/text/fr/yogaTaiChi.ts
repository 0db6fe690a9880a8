import type { ExerciseTextById } from '../../catalogueText';

export const yogaTaiChi: ExerciseTextById = {
  'tai-chi-rise-and-sink': {
    name: 'Ouverture du tai-chi',
    aliases: ['tai chi monter et descendre', 'qi gong'],
    steps: [
      'Tenez-vous debout, pieds écartés de la largeur des épaules, bras détendus.',
      'Levez les bras devant vous jusqu’aux épaules en 4 secondes, poignets souples.',
      'Abaissez les paumes jusqu’aux hanches en 4 secondes, en pliant un peu les genoux.',
      'Retendez les genoux quand les bras remontent.',
    ],
    formTips: ['Inspirez en montant, expirez en descendant.', 'Bougez comme dans l’eau, les épaules basses.'],
    cautions: ['Si les genoux font mal, gardez-les presque tendus et ne bougez que les bras.'],
    smallerVersion: 'Asseyez-vous sur une chaise et levez les bras à hauteur de poitrine seulement.',
  },
  'cloud-hands': {
    name: 'Les mains comme des nuages',
    aliases: ['mains nuages', 'tai chi'],
    steps: [
      'Tenez-vous debout, pieds bien écartés, genoux souples.',
      'Portez le poids à droite en tournant doucement, paume droite devant le visage, paume gauche devant le nombril.',
      'Montez la main gauche et baissez la droite.',
      'Portez le poids à gauche en tournant, et continuez, environ 4 secondes par côté.',
    ],
    formTips: ['Laissez la taille entraîner les mains.', 'Suivez des yeux la main du haut, en respirant lentement.'],
    cautions: [
      'Gardez les genoux dans l’axe des orteils et pliez-les moins s’ils font mal.',
      'Restez près d’un appui fixe et regardez devant vous en cas de vertige.',
      'En cas d’ostéoporose, tournez peu la taille.',
    ],
    smallerVersion: 'Rapprochez les pieds et faites de petits cercles de mains, presque sans tourner.',
  },
  'child-pose': {
    name: 'Posture de l’enfant',
    aliases: ['balasana'],
    steps: [
      'Mettez-vous à quatre pattes, genoux écartés, gros orteils joints.',
      'Reculez les fesses vers les talons en 4 secondes.',
      'Reposez-vous, bras allongés, front baissé.',
      'Revenez lentement à quatre pattes.',
    ],
    formTips: [
      'Respirez lentement dans le dos.',
      'Les fesses n’ont pas à toucher les talons ; un coussin peut combler l’espace.',
    ],
    cautions: [
      'À éviter en cas de glaucome, d’ostéoporose ou de prothèse de hanche ou de genou.',
      'Si les genoux font mal, gardez les hanches plus hautes ; si les épaules font mal, pliez les bras.',
      'Remontez si le dos fait mal ou si la douleur descend dans la jambe.',
    ],
    smallerVersion: 'Reculez à moitié seulement et posez les avant-bras et la tête sur des coussins.',
  },
  'sphinx-pose': {
    name: 'Posture du sphinx',
    aliases: ['salamba bhujangasana'],
    steps: [
      'Allongez-vous sur le ventre, jambes tendues et relâchées.',
      'Prenez appui sur les avant-bras, les coudes juste devant les épaules.',
      'Tenez, le bassin au sol, la nuque dans l’axe de la colonne.',
      'Pour finir, redescendez doucement la poitrine.',
    ],
    formTips: [
      'Poitrine vers l’avant, épaules basses.',
      'Regardez le sol juste devant vous et relâchez le ventre en respirant.',
    ],
    cautions: [
      'Redescendez si le bas du dos pince ou si la douleur gagne la jambe.',
      'Avancez davantage les coudes si les épaules font mal.',
      'Ne vous allongez pas sur le ventre pendant la grossesse.',
    ],
    smallerVersion: 'Restez plus bas, un oreiller sous la poitrine.',
  },
  'reclined-butterfly': {
    name: 'Papillon allongé',
    aliases: ['supta baddha konasana', 'déesse couchée'],
    steps: [
      'Allongez-vous sur le dos, genoux pliés, puis joignez les plantes des pieds.',
      'Laissez les genoux s’ouvrir, environ à mi-chemin du sol.',
      'Posez les mains sur le ventre et respirez lentement.',
      'Refermez les genoux en vous aidant des mains.',
    ],
    formTips: ['Le poids des jambes suffit à l’étirement.', 'Sentez un léger étirement à l’intérieur des cuisses.'],
    cautions: [
      'Si les genoux ou l’aine font mal, éloignez les pieds ou quittez la posture.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant d’ouvrir les genoux.',
      'Pendant la grossesse, après 16 semaines d’aménorrhée, adossez-vous à des oreillers et arrêtez si le bassin fait mal.',
    ],
    smallerVersion: 'Soutenez chaque cuisse avec un coussin.',
  },
  'lying-twist': {
    name: 'Torsion allongée',
    aliases: ['torsion au sol', 'torsion vertébrale'],
    steps: [
      'Allongez-vous sur le dos, jambe gauche tendue, bras droit ouvert sur le côté.',
      'Pliez le genou droit et levez-le au-dessus de la hanche.',
      'Guidez-le de la main gauche à mi-chemin vers l’autre côté, et tenez.',
      'Revenez au centre et changez de côté.',
    ],
    formTips: ['Les deux épaules restent sur le tapis.', 'Relâchez en expirant, sans pousser le genou vers le sol.'],
    cautions: [
      'Évitez cette torsion en cas d’ostéoporose, de prothèse de hanche ou de grossesse.',
      'Tournez moins si le dos fait mal, et arrêtez si la douleur descend dans la jambe.',
      'Si l’épaule ouverte tire, posez cette main sur les côtes.',
    ],
    smallerVersion: 'Gardez les deux pieds sur le tapis et inclinez les genoux sur un coussin.',
  },
  'warrior-two': {
    name: 'Guerrier deux',
    aliases: ['guerrier 2', 'guerrier II', 'virabhadrasana'],
    steps: [
      'Écartez largement les pieds et tournez le pied droit vers l’extérieur.',
      'Pliez le genou droit jusqu’à l’amener au-dessus de la cheville.',
      'Tendez les bras à hauteur d’épaules, regardez au-delà de la main droite et tenez.',
      'Tendez le genou, baissez les bras et changez de côté.',
    ],
    formTips: ['Genou avant dans l’axe des orteils.', 'Gardez le buste droit entre les pieds, les épaules détendues.'],
    cautions: [
      'Pliez moins si le genou fait mal ; avec une prothèse de hanche, consultez d’abord votre équipe soignante.',
      'Choisissez un sol non glissant, avec un mur à portée de main.',
      'Posez les mains sur les hanches si les épaules font mal.',
    ],
    smallerVersion: 'Rapprochez les pieds et pliez à peine le genou.',
  },
  'tree-pose': {
    name: 'Posture de l’arbre au mur',
    aliases: ['vrksasana', 'arbre avec appui'],
    steps: [
      'Placez-vous de profil, les doigts de la main droite au mur, le poids sur la jambe droite.',
      'Ouvrez le genou gauche et posez la plante de ce pied contre l’intérieur du mollet droit.',
      'Amenez la main gauche à la poitrine et tenez.',
      'Reposez le pied, faites demi-tour et changez de côté.',
    ],
    formTips: [
      'Posez le regard sur un point fixe.',
      'Pressez doucement le pied et le mollet l’un contre l’autre, et grandissez-vous.',
    ],
    cautions: [
      'Gardez les doigts au mur et reposez le pied si vous vacillez.',
      'Placez le pied plus bas que le genou, jamais contre lui.',
      'Avec une prothèse de hanche, consultez votre équipe soignante avant d’ouvrir le genou.',
    ],
    smallerVersion: 'Laissez les orteils au sol, le talon contre la cheville.',
  },
  'downward-dog': {
    name: 'Chien tête en bas',
    aliases: ['adho mukha svanasana', 'V inversé'],
    steps: [
      'Mettez-vous à quatre pattes et ancrez les orteils au sol.',
      'Levez les hanches vers le haut et l’arrière, en V inversé.',
      'Tenez 15 secondes, genoux un peu pliés, talons vers le sol.',
      'Reposez les genoux sur le tapis et récupérez.',
    ],
    formTips: [
      'Pliez les genoux pour garder le dos long.',
      'Écartez les doigts et appuyez uniformément ; les talons n’ont pas à toucher le tapis.',
    ],
    cautions: [
      'À éviter en cas de glaucome, d’hypertension non contrôlée ou de prothèse de hanche ; redescendez en cas de vertige.',
      'Posez les genoux si les poignets ou les épaules font mal.',
      'En cas d’ostéoporose ou de mal de dos, n’arrondissez pas le dos ; arrêtez si la douleur descend dans la jambe.',
    ],
    smallerVersion: 'Posez les mains sur une table fixe, la tête plus haute que le cœur.',
  },
};
