import type { ExerciseTextById } from '../../catalogueText';

export const balance: ExerciseTextById = {
  'seated-side-reach': {
    name: 'Équilibre latéral sur chaise',
    aliases: ['équilibre assis', 'atteinte latérale'],
    steps: [
      'Asseyez-vous, pieds à plat et écartés, en tenant le siège de la main gauche.',
      'Tendez le bras droit de côté à hauteur d’épaule et décalez un peu le buste à droite.',
      'Redressez-vous.',
      'Tenez le siège de la main droite, allez vers la gauche, puis continuez en alternant.',
    ],
    formTips: ['Gardez les deux pieds ancrés au sol.', 'Servez-vous de la taille pour revenir au centre.'],
    cautions: [
      'Prenez une chaise qui ne peut pas basculer, et n’allez pas plus loin que ce qui permet de revenir facilement.',
      'Tendez le bras plus bas si le lever jusqu’à l’épaule fait mal.',
    ],
    smallerVersion: 'Gardez les mains sur les cuisses et passez le poids d’une fesse à l’autre.',
  },
  'side-weight-shift': {
    name: 'Transfert de poids latéral',
    aliases: ['transfert d’appui'],
    steps: [
      'Tenez-vous debout, mains sur une table stable, pieds plus écartés que le bassin.',
      'Amenez le corps au-dessus du pied droit en 2 secondes.',
      'Restez-y 2 secondes.',
      'Passez au-dessus du pied gauche et continuez d’un côté à l’autre.',
    ],
    formTips: ['Buste droit, les deux pieds au sol.', 'Sentez la pression passer d’une plante de pied à l’autre.'],
    cautions: [
      'Tenez-vous à une table qui ne peut pas bouger et portez des chaussures antidérapantes.',
      'En cas de vertige ou d’instabilité, arrêtez et asseyez-vous.',
    ],
    smallerVersion: 'Déplacez-vous à moitié seulement vers chaque pied, en vous tenant fermement.',
  },
  'feet-together-stand': {
    name: 'Équilibre pieds joints',
    aliases: ['Romberg', 'debout pieds serrés'],
    steps: [
      'Posez les deux mains sur une table stable et joignez les pieds.',
      'Regardez devant vous et levez les mains juste au-dessus de la table.',
      'Gardez l’équilibre 10 secondes.',
      'Reposez les mains et écartez les pieds pour récupérer.',
    ],
    formTips: ['Regardez un point fixe devant vous.', 'Osciller un peu est normal ; gardez les genoux souples.'],
    cautions: [
      'Gardez les yeux ouverts et tenez-vous à la table à la moindre instabilité.',
      'Après une chute récente, faites d’abord un bilan et ayez quelqu’un près de vous.',
    ],
    smallerVersion: 'Laissez les mains sur la table et un petit espace entre les pieds.',
  },
  'heel-to-toe-stand': {
    name: 'Équilibre talon-pointe',
    aliases: ['position tandem'],
    steps: [
      'Placez-vous de profil, une main au mur.',
      'Posez le pied droit juste devant le gauche, le talon contre les orteils.',
      'Regardez devant vous et tenez 10 secondes.',
      'Écartez les pieds de la largeur du bassin et recommencez.',
      'Changez de côté, le pied gauche devant.',
    ],
    formTips: [
      'Répartissez le poids sur les deux pieds.',
      'Grandissez-vous et laissez les chevilles faire de petites corrections.',
    ],
    cautions: [
      'Gardez la main au mur et écartez les pieds si vous commencez à basculer.',
      'Si vous débutez en équilibre ou après une chute récente, ayez quelqu’un à côté de vous.',
    ],
    smallerVersion: 'Placez le pied avant un demi-pas devant et un peu sur le côté.',
  },
  'one-leg-stand': {
    name: 'Sur une jambe avec appui',
    aliases: ['appui unipodal', 'équilibre sur un pied'],
    steps: [
      'Placez-vous face au mur, le bout des doigts dessus.',
      'Tenez-vous sur la jambe droite, genou souple, et levez un peu le pied gauche.',
      'Tenez 10 secondes, puis reposez-le et recommencez.',
      'Changez de côté et tenez-vous sur la jambe gauche.',
    ],
    formTips: ['Bassin horizontal, regard devant.', 'Écartez les orteils du pied d’appui et continuez à respirer.'],
    cautions: [
      'Posez le pied dès que vous vacillez et gardez les yeux ouverts.',
      'Exercez-vous sur un sol ferme et dégagé, sans chaussettes glissantes.',
      'Après une chute récente, consultez un médecin ou un kiné avant de vous tenir sur une jambe.',
    ],
    smallerVersion: 'Posez les deux paumes au mur et laissez les orteils du pied levé toucher le sol.',
  },
  'sideways-walk': {
    name: 'Marche latérale',
    aliases: ['pas de côté', 'marche en crabe'],
    steps: [
      'Placez-vous face au mur, le bout des doigts dessus, genoux souples.',
      'Faites un pas à droite, puis ramenez le pied gauche à côté.',
      'Faites ainsi trois pas lents, d’environ 2 secondes chacun.',
      'Revenez en trois pas vers la gauche.',
    ],
    formTips: ['Levez bien chaque pied, orteils vers l’avant.', 'Gardez le bassin horizontal et le regard devant.'],
    cautions: [
      'Écartez tapis et câbles, et gardez le contact avec le mur.',
      'Faites une pause, pieds écartés, en cas d’instabilité.',
    ],
    smallerVersion: 'Faites un petit pas de chaque côté, les deux paumes au mur.',
  },
  'heel-to-toe-walk': {
    name: 'Marche talon-pointe',
    aliases: ['marche en tandem', 'funambule'],
    steps: [
      'Placez-vous le long d’un mur, le bout des doigts dessus.',
      'Avancez un pied de façon que le talon touche les orteils de l’autre.',
      'Faites cinq pas sur une ligne, d’environ 2 secondes chacun.',
      'Tournez vers le mur à petits pas, changez de main et revenez.',
    ],
    formTips: ['Regardez devant vous, pas vos pieds.', 'Stabilisez chaque pas avant le suivant.'],
    cautions: [
      'Dégagez le passage et touchez toujours le mur ; faites un pas de côté si vous perdez l’équilibre.',
      'Après une chute récente, consultez d’abord et ne vous exercez pas sans quelqu’un près de vous.',
    ],
    smallerVersion: 'Laissez un espace entre les pieds et marchez sur deux lignes au lieu d’une.',
  },
  'backward-walk': {
    name: 'Marche à reculons',
    aliases: ['marche arrière'],
    steps: [
      'Vérifiez le sol derrière vous, puis placez-vous le long du mur, une main dessus.',
      'Faites quatre petits pas lents en arrière, en posant les orteils avant le talon.',
      'Revenez en marche avant au point de départ et recommencez.',
    ],
    formTips: ['Les orteils d’abord, puis le talon.', 'Gardez le buste droit, sans vous pencher en arrière.'],
    cautions: [
      'Vérifiez qu’il n’y a ni tapis, ni animal, ni meuble derrière vous, et gardez la main au mur.',
      'Si vous manquez de stabilité, ayez quelqu’un près de vous.',
    ],
    smallerVersion: 'Faites un seul pas en arrière et un pas en avant.',
  },
  'toe-walk': {
    name: 'Marche sur les pointes',
    aliases: ['marcher sur la pointe des pieds'],
    steps: [
      'Placez-vous le long du mur, une main dessus, et montez sur la pointe des pieds.',
      'Faites six petits pas en avant, environ un par seconde.',
      'Reposez les talons et faites demi-tour en tournant vers le mur.',
      'Changez de main, remontez et revenez.',
    ],
    formTips: [
      'Grandissez-vous et faites de petits pas.',
      'Sentez les mollets travailler, le poids sur les gros orteils.',
    ],
    cautions: [
      'Aidez-vous du mur tout du long, sur un sol dégagé, et reposez les talons avant de tourner.',
      'Arrêtez si le mollet, le talon ou l’avant-pied fait mal.',
    ],
    smallerVersion: 'Levez à peine les talons et faites trois pas.',
  },
  'heel-walk': {
    name: 'Marche sur les talons',
    aliases: ['marcher sur les talons'],
    steps: [
      'Placez-vous le long du mur, une main dessus, et levez l’avant des deux pieds.',
      'Faites six petits pas sur les talons, environ un par seconde.',
      'Reposez les orteils et faites demi-tour en tournant vers le mur.',
      'Changez de main, levez les orteils et revenez.',
    ],
    formTips: [
      'Bassin sous le buste, orteils levés.',
      'Posez chaque talon en douceur et sentez l’avant des tibias travailler.',
    ],
    cautions: [
      'Gardez la main au mur et reposez les orteils si vous partez en arrière.',
      'Portez des chaussures antidérapantes, et abstenez-vous si vos talons sont douloureux.',
    ],
    smallerVersion: 'Restez sur place et levez les orteils d’un pied, puis de l’autre.',
  },
  'grapevine-step': {
    name: 'Pas croisés',
    aliases: ['marche croisée latérale'],
    steps: [
      'Placez-vous face au mur, le bout des doigts dessus.',
      'Croisez le pied droit devant le gauche, puis posez le pied gauche à côté.',
      'Faites-le trois fois, en allant lentement vers la gauche.',
      'Revenez vers la droite en croisant le pied gauche devant.',
    ],
    formTips: ['Laissez de la place pour ne pas accrocher les pieds.', 'Gardez la poitrine face au mur.'],
    cautions: [
      'Croiser les pieds peut faire trébucher : touchez toujours le mur, sur un sol dégagé.',
      'Avec une prothèse de hanche, marchez de côté sans croiser les jambes.',
    ],
    smallerVersion: 'Marchez de côté en rassemblant les pieds au lieu de les croiser.',
  },
  'clock-tap': {
    name: 'L’horloge',
    aliases: ['exercice de l’horloge', 'touchés du pied'],
    steps: [
      'Placez-vous de profil, la main droite au mur, le genou droit souple.',
      'Touchez le sol de la pointe du pied gauche devant, sur le côté, puis derrière.',
      'Revenez au centre à chaque fois, environ 2 secondes par touché.',
      'Recommencez, puis faites demi-tour et changez de jambe.',
    ],
    formTips: ['Le poids reste sur la jambe d’appui.', 'Touchez légèrement, le genou d’appui vers l’avant.'],
    cautions: [
      'Gardez le contact avec le mur et dégagez le sol tout autour de vous.',
      'Si le genou d’appui fait mal, pliez-le moins et touchez plus près.',
    ],
    smallerVersion: 'Touchez près du pied d’appui et reposez-vous sur les deux pieds entre deux touchés.',
  },
  'turn-on-the-spot': {
    name: 'Tour sur place à petits pas',
    aliases: ['tour complet', 'tourner sur soi'],
    steps: [
      'Tenez-vous debout à portée de main d’une table stable.',
      'Faites un tour complet en huit petits pas, environ un par seconde.',
      'Posez une main sur la table et attendez 3 secondes.',
      'Faites un tour complet dans l’autre sens.',
    ],
    formTips: ['Levez chaque pied au lieu de pivoter dessus.', 'Gardez les pieds écartés pour ne jamais les croiser.'],
    cautions: [
      'En cas de vertige, tenez-vous à la table et asseyez-vous dès que possible.',
      'Tournez sur un sol ferme et sans tapis, avec quelqu’un près de vous si vous manquez de stabilité.',
    ],
    smallerVersion: 'Faites un quart de tour de chaque côté, une main sur la table.',
  },
  'head-turn-stand': {
    name: 'Pieds joints, tête qui tourne',
    aliases: ['exercice vestibulaire', 'équilibre avec rotation de tête'],
    steps: [
      'Placez-vous face au mur, le bout des doigts dessus, pieds joints.',
      'Tournez la tête à moitié vers la droite en 3 secondes.',
      'Tournez-la à gauche, tout aussi lentement.',
      'Continuez d’un côté à l’autre, les yeux ouverts.',
    ],
    formTips: [
      'Le corps reste immobile, la tête tourne.',
      'Gardez le menton à l’horizontale et laissez le regard suivre la tête.',
    ],
    cautions: [
      'Arrêtez et appuyez-vous au mur si la tête vous tourne ; si vous souffrez de vertiges, consultez d’abord un médecin.',
      'Tournez moins si le cou fait mal, et arrêtez si un bras fourmille.',
    ],
    smallerVersion: 'Écartez les pieds de la largeur du bassin et tournez moins la tête.',
  },
  'forward-step-and-return': {
    name: 'Pas en avant et retour',
    aliases: ['pas de rattrapage'],
    steps: [
      'Placez-vous de profil, une main posée au mur.',
      'Avancez un pied, talon d’abord, et portez le poids 2 secondes sur le genou un peu plié.',
      'Repoussez pour revenir au départ.',
      'Avancez l’autre jambe et continuez en alternant.',
    ],
    formTips: [
      'Posez en douceur, repoussez fermement.',
      'Gardez le buste droit et les pieds écartés de la largeur du bassin.',
    ],
    cautions: [
      'Gardez la main au mur et le sol dégagé devant vous.',
      'Raccourcissez le pas si le genou avant fait mal.',
    ],
    smallerVersion: 'Faites un demi-pas et n’y portez qu’une partie de votre poids.',
  },
  'backward-heel-to-toe-walk': {
    name: 'Funambule à reculons',
    aliases: ['tandem arrière', 'marche pointe-talon'],
    steps: [
      'Vérifiez que le passage est libre et placez-vous le long du mur, le bout des doigts dessus.',
      'Reculez un pied de façon que les orteils touchent le talon de l’autre.',
      'Faites cinq pas sur une ligne, d’environ 2 secondes chacun.',
      'Revenez au départ en marchant normalement.',
    ],
    formTips: ['Posez le pied avant d’y porter le poids.', 'Gardez le regard devant et le buste droit.'],
    cautions: [
      'Touchez toujours le mur et faites un pas de côté si vous vacillez.',
      'N’essayez que si la marche talon-pointe en avant est bien stable, et pas après une chute récente.',
    ],
    smallerVersion: 'Marchez à reculons, les pieds un peu écartés, toute la main au mur.',
  },
  'single-leg-hinge': {
    name: 'Balancier sur une jambe',
    aliases: ['soulevé de terre sur une jambe', 'l’avion'],
    steps: [
      'Placez-vous de profil, la main droite au mur, le genou droit souple.',
      'Penchez-vous depuis les hanches en 3 secondes pendant que la jambe gauche monte derrière vous.',
      'Arrêtez-vous avant que le corps soit à l’horizontale, puis redressez-vous.',
      'Recommencez, puis faites demi-tour et changez de jambe.',
    ],
    formTips: [
      'Le buste et la jambe arrière font une ligne.',
      'Pointez les orteils du pied levé vers le sol pour garder le bassin horizontal.',
    ],
    cautions: [
      'Gardez la main au mur, avec de l’espace libre devant et derrière.',
      'Penchez-vous moins si le dos fait mal, et arrêtez si la douleur descend dans la jambe.',
      'En cas d’ostéoporose ou de prothèse de hanche, consultez votre équipe soignante avant de vous pencher en avant.',
    ],
    smallerVersion: 'Laissez les orteils du pied arrière au sol et penchez-vous deux fois moins.',
  },
};
