import type { ExerciseTextById } from '../../catalogueText';

export const yogaTaiChi: ExerciseTextById = {
  'tai-chi-rise-and-sink': {
    name: 'Apertura de taichí',
    aliases: ['tai chi subir y bajar', 'chi kung'],
    steps: [
      'Ponte de pie con los pies al ancho de los hombros y los brazos relajados.',
      'Sube los brazos por delante hasta los hombros en 4 segundos, con las muñecas sueltas.',
      'Baja las palmas hasta las caderas en 4 segundos, doblando un poco las rodillas.',
      'Estira las rodillas mientras vuelven a subir los brazos.',
    ],
    formTips: ['Inhala al subir y exhala al bajar.', 'Muévete como dentro del agua, con los hombros bajos.'],
    cautions: ['Si te duelen las rodillas, déjalas casi rectas y mueve solo los brazos.'],
    smallerVersion: 'Siéntate en una silla y sube los brazos solo hasta el pecho.',
  },
  'cloud-hands': {
    name: 'Manos como nubes',
    aliases: ['manos de nube', 'tai chi'],
    steps: [
      'Ponte de pie con los pies bien separados y las rodillas algo dobladas.',
      'Pasa el peso y gira suavemente a la derecha, con la palma derecha ante la cara y la izquierda ante el ombligo.',
      'Sube la mano izquierda y baja la derecha.',
      'Pasa el peso y gira a la izquierda, y sigue, unos 4 segundos por lado.',
    ],
    formTips: ['Deja que la cintura lleve las manos.', 'Sigue con la mirada la mano de arriba y respira despacio.'],
    cautions: [
      'Mantén las rodillas en la dirección de los pies y dóblalas menos si te duelen.',
      'Ponte cerca de un apoyo fijo y mira al frente si te mareas.',
      'Con osteoporosis, gira poco la cintura.',
    ],
    smallerVersion: 'Junta más los pies y haz círculos pequeños con las manos, casi sin girar.',
  },
  'child-pose': {
    name: 'Postura del niño',
    aliases: ['balasana'],
    steps: [
      'Ponte en cuatro apoyos con las rodillas separadas y los dedos gordos de los pies juntos.',
      'Lleva las caderas hacia los talones en 4 segundos.',
      'Descansa con los brazos estirados y la frente abajo.',
      'Vuelve despacio a cuatro apoyos.',
    ],
    formTips: [
      'Respira despacio hacia la espalda.',
      'Las caderas no tienen que llegar a los talones; un cojín puede llenar el hueco.',
    ],
    cautions: [
      'No la hagas con glaucoma, osteoporosis o prótesis de cadera o rodilla.',
      'Si te duelen las rodillas, deja las caderas más altas; si te duelen los hombros, dobla los brazos.',
      'Sube si te duele la espalda o el dolor baja por la pierna.',
    ],
    smallerVersion: 'Retrocede solo hasta la mitad y apoya los antebrazos y la cabeza en cojines.',
  },
  'sphinx-pose': {
    name: 'Postura de la esfinge',
    aliases: ['salamba bhujangasana'],
    steps: [
      'Acuéstate boca abajo con las piernas estiradas y relajadas.',
      'Apóyate en los antebrazos, con los codos justo por delante de los hombros.',
      'Mantén, con la pelvis apoyada y el cuello alineado con la columna.',
      'Para terminar, baja el pecho con suavidad.',
    ],
    formTips: ['Pecho hacia delante y hombros abajo.', 'Mira al suelo justo delante y relaja el abdomen al respirar.'],
    cautions: [
      'Baja si notas un pinchazo lumbar o el dolor se extiende a la pierna.',
      'Adelanta más los codos si te molestan los hombros.',
      'No te acuestes boca abajo durante el embarazo.',
    ],
    smallerVersion: 'Quédate más abajo, con una almohada bajo el pecho.',
  },
  'reclined-butterfly': {
    name: 'Mariposa reclinada',
    aliases: ['supta baddha konasana', 'mariposa acostada'],
    steps: [
      'Acuéstate boca arriba con las rodillas dobladas y junta las plantas de los pies.',
      'Deja caer las rodillas hacia fuera, más o menos a medio camino del suelo.',
      'Apoya las manos en el abdomen y respira despacio.',
      'Ayúdate con las manos para volver a juntar las rodillas.',
    ],
    formTips: [
      'El peso de las piernas basta para estirar.',
      'Siente un estiramiento suave en la cara interna de los muslos.',
    ],
    cautions: [
      'Si te duelen las rodillas o las ingles, aleja los pies o deshaz la postura.',
      'Con prótesis de cadera, consulta a tu equipo médico antes de abrir las rodillas.',
      'Pasadas las 16 semanas de embarazo, recuéstate sobre almohadas y para si te duele la pelvis.',
    ],
    smallerVersion: 'Apoya cada muslo en un cojín.',
  },
  'lying-twist': {
    name: 'Torsión en el suelo',
    aliases: ['torsión supina', 'torsión espinal'],
    steps: [
      'Acuéstate boca arriba con la pierna izquierda estirada y el brazo derecho abierto a un lado.',
      'Dobla la rodilla derecha y súbela sobre la cadera.',
      'Guíala con la mano izquierda hasta cruzar el cuerpo a medias y mantén.',
      'Vuelve al centro y cambia de lado.',
    ],
    formTips: [
      'Los dos hombros siguen en la colchoneta.',
      'Relájate al exhalar, sin empujar la rodilla hacia el suelo.',
    ],
    cautions: [
      'No hagas esta torsión con osteoporosis, prótesis de cadera ni en el embarazo.',
      'Gira menos si te duele la espalda y para si el dolor baja por la pierna.',
      'Si notas tirantez en el hombro abierto, apoya esa mano en las costillas.',
    ],
    smallerVersion: 'Deja los dos pies en la colchoneta e inclina las rodillas sobre un cojín.',
  },
  'warrior-two': {
    name: 'Guerrero dos',
    aliases: ['guerrero 2', 'guerrero II', 'virabhadrasana'],
    steps: [
      'Separa bien los pies y gira el derecho hacia fuera.',
      'Dobla la rodilla derecha hasta que quede sobre el tobillo.',
      'Abre los brazos a la altura de los hombros, mira más allá de la mano derecha y mantén.',
      'Estira la rodilla, baja los brazos y cambia de lado.',
    ],
    formTips: [
      'Rodilla delantera en línea con el pie.',
      'Mantén el tronco vertical entre los pies y los hombros relajados.',
    ],
    cautions: [
      'Dobla menos si te duele la rodilla; con prótesis de cadera, consulta antes a tu equipo médico.',
      'Hazlo en un suelo que no resbale, con una pared a mano.',
      'Pon las manos en las caderas si te molestan los hombros.',
    ],
    smallerVersion: 'Acerca los pies y dobla apenas la rodilla.',
  },
  'tree-pose': {
    name: 'Postura del árbol con pared',
    aliases: ['vrksasana', 'árbol con apoyo'],
    steps: [
      'Ponte de pie, de lado, con los dedos de la mano derecha en la pared y el peso en la pierna derecha.',
      'Abre la rodilla izquierda y apoya la planta de ese pie en la cara interna de la pantorrilla derecha.',
      'Lleva la mano izquierda al pecho y mantén.',
      'Baja el pie, date la vuelta y cambia de lado.',
    ],
    formTips: ['Fija la mirada en un punto.', 'Presiona suavemente el pie y la pantorrilla entre sí, y crece.'],
    cautions: [
      'Mantén los dedos en la pared y baja el pie si te tambaleas.',
      'Coloca el pie por debajo de la rodilla, nunca contra ella.',
      'Con prótesis de cadera, consulta a tu equipo médico antes de abrir la rodilla.',
    ],
    smallerVersion: 'Deja la punta del pie en el suelo y el talón contra el tobillo.',
  },
  'downward-dog': {
    name: 'Perro boca abajo',
    aliases: ['adho mukha svanasana', 'V invertida'],
    steps: [
      'Ponte en cuatro apoyos y afirma los dedos de los pies en el suelo.',
      'Lleva las caderas arriba y atrás, formando una V invertida.',
      'Mantén 15 segundos, con las rodillas algo dobladas y los talones hacia el suelo.',
      'Baja las rodillas a la colchoneta y descansa.',
    ],
    formTips: [
      'Dobla las rodillas para alargar la espalda.',
      'Abre los dedos y presiona por igual; los talones no tienen que tocar la colchoneta.',
    ],
    cautions: [
      'No lo hagas con glaucoma, hipertensión no controlada o prótesis de cadera; baja si te mareas.',
      'Baja las rodillas si te duelen las muñecas o los hombros.',
      'Con osteoporosis o dolor de espalda, no redondees la espalda; para si el dolor baja por la pierna.',
    ],
    smallerVersion: 'Apoya las manos en una mesa fija, con la cabeza más alta que el corazón.',
  },
};
