import type { ExerciseTextById } from '../../catalogueText';

export const cardio: ExerciseTextById = {
  'seated-march': {
    name: 'Marcha en silla',
    aliases: ['marcha sentado', 'caminar sentado'],
    steps: [
      'Siéntate con la espalda recta, sin tocar el respaldo.',
      'Levanta un poco un pie, apóyalo y levanta el otro.',
      'Marcha a un paso por segundo, más o menos, balanceando el brazo contrario doblado.',
    ],
    formTips: ['Espalda recta y pisadas suaves.', 'Mantén un ritmo que te permita hablar.'],
    cautions: [
      'Sube menos si notas un pinchazo en la cadera o la ingle.',
      'Con prótesis de cadera, consulta antes a tu equipo médico y mantén las rodillas más bajas que las caderas.',
    ],
    smallerVersion: 'Levanta solo los talones por turnos, con las manos en el regazo.',
  },
  'seated-punch': {
    name: 'Boxeo en silla',
    aliases: ['puñetazos sentado', 'golpes al frente'],
    steps: [
      'Siéntate con la espalda recta y los puños flojos delante del pecho.',
      'Lanza un puño al frente a la altura del pecho y recógelo.',
      'Alterna los brazos, más o menos un golpe por segundo.',
    ],
    formTips: ['Frena el golpe antes de bloquear el codo.', 'Exhala al golpear, con los hombros bajos.'],
    cautions: ['Si te duele un hombro, golpea más bajo y más despacio.'],
    smallerVersion: 'Extiende el brazo despacio a la altura de la cintura, solo hasta la mitad.',
  },
  'march-in-place': {
    name: 'Marcha en el sitio',
    aliases: ['marcha en el lugar', 'caminar en casa'],
    steps: [
      'Ponte de pie con la espalda recta y los pies al ancho de las caderas.',
      'Levanta un pie y luego el otro, a ritmo de paseo.',
      'Balancea el brazo contrario doblado en cada paso.',
      'Baja el ritmo poco a poco antes de parar.',
    ],
    formTips: ['Pisa con suavidad y mira al frente.', 'Debes entrar en calor, pero poder seguir hablando.'],
    cautions: [
      'Si te falta estabilidad, marcha junto a una pared o una mesa fija, y evita los calcetines que resbalen.',
    ],
    smallerVersion: 'Sujétate a una mesa fija y despega apenas los pies.',
  },
  'step-touch': {
    name: 'Paso lateral con toque',
    aliases: ['step touch', 'paso y toque'],
    steps: [
      'Con la espalda recta, da un paso a la derecha y abre los brazos bajos a los lados.',
      'Toca con la punta del pie izquierdo junto al derecho mientras cierras los brazos.',
      'Da un paso a la izquierda, toca con la punta derecha y sigue a un ritmo cómodo.',
    ],
    formTips: ['Rodillas algo dobladas y pasos ligeros.', 'Levanta los pies en vez de arrastrarlos.'],
    cautions: ['Despeja el suelo a ambos lados y ten un apoyo fijo a mano.'],
    smallerVersion: 'Da pasos cortos con las manos en una mesa fija.',
  },
  'heel-dig': {
    name: 'Talón al frente con bíceps',
    aliases: ['toques de talón', 'curl de brazos'],
    steps: [
      'Ponte de pie con las rodillas algo dobladas y los brazos a los lados.',
      'Apoya delante el talón derecho, con la punta arriba, mientras llevas los puños a los hombros.',
      'Recoge el pie y baja los brazos.',
      'Apoya delante el talón izquierdo y sigue alternando.',
    ],
    formTips: ['El peso queda sobre el pie de apoyo.', 'Toca suavemente con el talón, con los codos junto al cuerpo.'],
    cautions: ['Quédate cerca de una pared, en un suelo que no resbale, y apóyate si notas inestabilidad.'],
    smallerVersion: 'No uses los brazos y apoya el talón cerca de ti.',
  },
  'step-jack': {
    name: 'Jumping jacks sin salto',
    aliases: ['tijeras sin salto', 'jacks de bajo impacto'],
    steps: [
      'Ponte de pie con los pies juntos y los brazos a los lados.',
      'Toca a un lado con el pie derecho mientras subes los brazos sobre la cabeza.',
      'Recoge el pie y los brazos.',
      'Toca a la izquierda y sigue de un lado a otro.',
    ],
    formTips: ['Ten siempre un pie en el suelo.', 'Mantén algo doblada la rodilla de apoyo y respira con regularidad.'],
    cautions: [
      'Si te duelen los hombros, sube los brazos solo hasta una altura cómoda.',
      'Deja espacio para brazos y pies, con un apoyo fijo cerca.',
    ],
    smallerVersion: 'Toca más cerca y sube los brazos solo hasta la cintura.',
  },
  'cross-knee-lift': {
    name: 'Mano a rodilla contraria',
    aliases: ['marcha cruzada', 'rodillas cruzadas'],
    steps: [
      'Ponte de pie con la espalda recta y las manos a la altura de los hombros.',
      'Sube la rodilla derecha a la altura de la cadera y tócala con la mano izquierda, girando un poco.',
      'Apoya el pie.',
      'Toca la rodilla izquierda con la mano derecha y sigue alternando.',
    ],
    formTips: ['Sube la rodilla en vez de bajar el pecho.', 'Exhala en cada toque.'],
    cautions: [
      'Ten una pared a mano y sube menos si te tambaleas.',
      'Con osteoporosis o prótesis de cadera, mantén baja la rodilla y no gires.',
      'Para si te duele la espalda o el dolor se extiende a la pierna.',
    ],
    smallerVersion: 'Sube la rodilla hasta la mitad y tócate el muslo.',
  },
  'shadow-boxing': {
    name: 'Boxeo de sombra',
    aliases: ['shadow boxing', 'golpes al aire'],
    steps: [
      'Separa los pies más que las caderas, con las rodillas algo dobladas y los puños junto a la barbilla.',
      'Lanza un golpe cruzado con el brazo derecho, girando un poco y pivotando el talón derecho.',
      'Recógelo y golpea con el brazo izquierdo, pivotando el talón izquierdo.',
      'Sigue, más o menos un golpe por segundo.',
    ],
    formTips: ['Deja que el talón gire con cada golpe.', 'Mantén los codos algo doblados y exhala al golpear.'],
    cautions: [
      'Con osteoporosis o dolor de espalda, golpea al frente sin girar; para si el dolor baja por la pierna.',
      'Golpea más bajo y más suave si te duele un hombro.',
    ],
    smallerVersion: 'Mira al frente y da golpes lentos y cortos.',
  },
  'skater-step': {
    name: 'Pasos de patinador',
    aliases: ['patinador sin salto', 'skater'],
    steps: [
      'Da un paso amplio a la derecha y dobla un poco esa rodilla.',
      'Toca atrás en diagonal con la punta del pie izquierdo, llevando los brazos a la derecha.',
      'Da un paso a la izquierda y toca atrás con la punta derecha.',
      'Sigue de un lado a otro sin saltar.',
    ],
    formTips: ['La rodilla doblada queda sobre el pie.', 'Lleva las caderas un poco atrás y mantén el pecho alto.'],
    cautions: [
      'Si te duelen las rodillas, acorta el paso y dóblalas menos.',
      'Hazlo en un suelo despejado que no resbale, con un apoyo fijo cerca.',
      'Con prótesis de cadera, toca junto al pie en vez de cruzar por detrás.',
    ],
    smallerVersion: 'Da pasos más cortos y toca junto al pie de apoyo.',
  },
  'jumping-jack': {
    name: 'Saltos de tijera',
    aliases: ['jumping jacks', 'polichinelas', 'saltos de estrella'],
    steps: [
      'Ponte de pie con los pies juntos y los brazos abajo.',
      'Salta abriendo los pies más que los hombros mientras subes los brazos sobre la cabeza.',
      'Salta para juntarlos mientras bajas los brazos.',
      'Sigue a un ritmo constante.',
    ],
    formTips: ['Cae sin ruido, con las rodillas algo dobladas.', 'Salta bajo y respira con regularidad.'],
    cautions: [
      'No saltes con osteoporosis, con una prótesis articular, en el embarazo ni en los 3 meses posteriores al parto.',
      'Cambia a pasos si te duelen las rodillas o la espalda o tienes pérdidas de orina; si te duelen los hombros, sube menos los brazos.',
      'Usa calzado que sujete bien, en un suelo despejado que no resbale y con una pared cerca.',
    ],
    smallerVersion: 'Saca un pie cada vez en lugar de saltar.',
  },
  'high-knee-jog': {
    name: 'Trote con rodillas altas',
    aliases: ['skipping', 'rodillas arriba'],
    steps: [
      'Con la espalda recta, empieza a trotar suavemente en el sitio.',
      'Sube cada rodilla hacia la altura de la cadera, impulsando el brazo contrario.',
      'Cae con suavidad sobre la parte delantera del pie.',
      'Pasa a una marcha antes de parar.',
    ],
    formTips: ['Tronco recto y pasos rápidos, sin ruido.', 'Baja el ritmo si no puedes decir unas palabras.'],
    cautions: [
      'Con osteoporosis, con una prótesis articular, en el embarazo o en los 3 meses posteriores al parto, marcha en vez de trotar.',
      'Deja de trotar si te duelen las rodillas o la espalda, o notas pérdidas de orina o pesadez pélvica.',
      'Trota con calzado antideslizante, en un suelo despejado y cerca de un apoyo fijo.',
    ],
    smallerVersion: 'Marcha a buen ritmo con las rodillas a una altura cómoda.',
  },
  'mountain-climber': {
    name: 'Escaladores lentos',
    aliases: ['mountain climbers', 'escalador'],
    steps: [
      'Desde cuatro apoyos, lleva los pies atrás hasta una plancha con brazos estirados.',
      'Acerca la rodilla derecha al pecho y vuelve a apoyar el pie atrás.',
      'Haz lo mismo con la rodilla izquierda.',
      'Alterna despacio, siempre con un pie en la colchoneta.',
    ],
    formTips: [
      'Caderas a la altura de los hombros.',
      'Mantén las manos bajo los hombros y exhala al acercar la rodilla.',
    ],
    cautions: [
      'Si te duelen las muñecas o los hombros, apoya las manos en una mesa fija.',
      'Descansa si la espalda se hunde o te molesta; para si el dolor baja por la pierna.',
      'No lo hagas con prótesis de cadera, en el embarazo o si se abulta el abdomen tras el parto.',
    ],
    smallerVersion: 'Apóyate en una mesa alta y fija y sube cada rodilla hasta la mitad.',
  },
  'squat-jump': {
    name: 'Sentadillas con salto corto',
    aliases: ['sentadilla con salto', 'squat jump'],
    steps: [
      'Con los pies al ancho de los hombros, baja a media sentadilla con los brazos atrás.',
      'Lleva los brazos hacia delante y da un pequeño salto.',
      'Cae con suavidad, con las rodillas dobladas.',
      'Enderézate y recupera el equilibrio antes del siguiente salto.',
    ],
    formTips: [
      'Cae sin ruido, con las rodillas sobre los pies.',
      'Basta un salto bajo; dedica unos 3 segundos a cada uno.',
    ],
    cautions: [
      'No saltes con osteoporosis, con una prótesis articular, en el embarazo ni durante al menos 3 meses tras el parto.',
      'Para si al caer te duelen las rodillas o la espalda, o tienes pérdidas de orina.',
      'Salta en un suelo firme y despejado, con calzado que sujete bien y una pared a mano.',
    ],
    smallerVersion: 'Ponte de puntillas en vez de despegar del suelo.',
  },
};
