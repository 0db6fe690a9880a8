import type { CourseTextById } from '../../catalogueText';

export const courses: CourseTextById = {
  'morning-in-bed': {
    title: 'Despierta en la cama',
    description: 'Respira, estírate y empieza el día con calma antes de levantarte.',
  },
  'morning-three-minute-start': {
    title: 'Arranque en tres minutos',
    description: 'Pasos fáciles y estiramientos amplios para mañanas con prisa.',
  },
  'morning-chair': {
    title: 'Buenos días en silla',
    description: 'Despierta de los pies a los hombros sin dejar la silla.',
  },
  'morning-five': {
    title: 'Cinco minutos matutinos',
    description: 'Marcha suave y movimientos fáciles de hombros a caderas, para todos los días.',
  },
  'morning-before-the-family-wakes': {
    title: 'Mientras todos duermen',
    description: 'Movimientos silenciosos que te llevan del suelo a estar de pie.',
  },
  'morning-slow-flow': {
    title: 'Mañana sin prisa',
    description: 'Empieza el día en calma con cambios de peso lentos y taichí.',
  },
  'morning-energy': {
    title: 'Energía matutina',
    description: 'Suelta el cuerpo y entra en calor con pasos ágiles y sentadillas. Sin saltos.',
  },
  'morning-head-to-toe': {
    title: 'Mañana de pies a cabeza',
    description: 'Empieza en la colchoneta y termina de pie, con todo el cuerpo despierto.',
  },
  'loosen-neck-shoulders': {
    title: 'Cuello y hombros sueltos',
    description: 'Círculos, giros lentos y estiramientos suaves para hombros tensos.',
  },
  'loosen-after-carrying': {
    title: 'Tras cargar a tu peque',
    description: 'Da un respiro a brazos, hombros y espalda después de tanto cargar.',
  },
  'loosen-before-a-walk': {
    title: 'Antes de caminar',
    description: 'Calienta caderas y tobillos antes de salir.',
  },
  'loosen-travel-seat': {
    title: 'Pausa en viajes largos',
    description: 'Movimientos pequeños que caben en un asiento. Para pasajeros, nunca al volante.',
  },
  'loosen-first-day-back': {
    title: 'Primer día de vuelta',
    description: 'Un regreso suave al ejercicio que te deja energía de sobra.',
  },
  'loosen-hips': {
    title: 'Libera las caderas',
    description: 'Círculos, balanceos y estiramientos en el suelo tras muchas horas de silla.',
  },
  'loosen-upper-back': {
    title: 'Abre pecho y espalda',
    description: 'Estírate, abre y gira tras un día con el cuerpo hacia delante.',
  },
  'loosen-whole-body': {
    title: 'Movilidad total',
    description: 'Zancadas, giros y estiramientos amplios para quienes se mueven con soltura.',
  },
  'relax-three-minute-calm': {
    title: 'Tres minutos de calma',
    description: 'Afloja los hombros y la mandíbula, y luego respira más despacio.',
  },
  'relax-bedtime-five': {
    title: 'Cinco minutos y a dormir',
    description: 'Balanceos suaves y respiración tranquila, en la cama o la colchoneta.',
  },
  'relax-tired-legs': {
    title: 'Alivio de piernas cansadas',
    description: 'Mueve los tobillos, estira los muslos y pon los pies en alto.',
  },
  'relax-evening-chair': {
    title: 'Estira en silla al anochecer',
    description: 'Estiramientos sin prisa del cuello a las piernas, sin bajar al suelo.',
  },
  'relax-after-sport': {
    title: 'Vuelta a la calma',
    description: 'Tras caminar o hacer deporte, baja el ritmo y estira piernas y pecho en caliente.',
  },
  'relax-after-bath': {
    title: 'Estira tras el baño',
    description: 'Estiramientos largos y suaves de caderas y piernas, tras secarte y sentirte estable.',
  },
  'relax-wind-down': {
    title: 'Prepárate para dormir',
    description: 'Suelta el día en una silla y luego acuéstate y quédate en calma.',
  },
  'relax-long-stretch': {
    title: 'Estiramiento largo de noche',
    description: 'Movimiento fluido, estiramientos largos y descanso profundo para una noche libre.',
  },
  'balance-seated-start': {
    title: 'Equilibrio en silla',
    description: 'Trabaja las bases del equilibrio sin ponerte de pie.',
  },
  'balance-daily-five': {
    title: 'Cinco minutos de equilibrio',
    description: 'Avanza cada día hasta sostenerte en un pie, siempre con un apoyo a mano.',
  },
  'balance-feet-ankles': {
    title: 'Pies y tobillos firmes',
    description: 'Entrena los músculos que levantan la punta del pie y afianzan tu paso.',
  },
  'balance-chair-to-standing': {
    title: 'De la silla a estar de pie',
    description: 'Practica cómo levantarte de una silla y afirmarte.',
  },
  'balance-tai-chi': {
    title: 'Taichí lento y estable',
    description: 'Equilibrio lento y fluido. Ten un apoyo firme a mano.',
  },
  'balance-confident-walking': {
    title: 'Camina con confianza',
    description: 'De lado, hacia atrás y talón-punta junto a una pared. Para quienes caminan sin ayuda.',
  },
  'balance-strong-and-steady': {
    title: 'Fuerza y estabilidad',
    description: 'Fuerza de piernas y equilibrio en una rutina, tres días por semana.',
  },
  'balance-challenge': {
    title: 'Reto de equilibrio',
    description: 'Trabajo a una pierna y marcha en línea, para personas estables sin caídas recientes.',
  },
  'desk-quick-reset': {
    title: 'Pausa activa exprés',
    description: 'Movimientos discretos entre dos reuniones.',
  },
  'desk-eyes-neck': {
    title: 'Pausa para ojos y cuello',
    description: 'Aparta la vista de la pantalla y descansa el cuello y los ojos.',
  },
  'desk-hands-wrists': {
    title: 'Pausa de manos y muñecas',
    description: 'Mueve y estira las manos que pasan el día entre teclas y pantallas.',
  },
  'desk-stand-up': {
    title: 'Levántate y muévete',
    description: 'Deja la silla y vuelve a poner las piernas en marcha.',
  },
  'desk-sit-tall': {
    title: 'Espalda recta',
    description: 'Mueve la columna y abre el pecho cuando empieces a encorvarte.',
  },
  'desk-afternoon-lift': {
    title: 'Energía para la tarde',
    description: 'Pasos, boxeo y flexiones en la mesa contra el sueño de después de comer.',
  },
  'desk-end-of-day': {
    title: 'Fin de la jornada',
    description: 'Suelta manos, cuello y espalda, y deja atrás el trabajo.',
  },
  'desk-lunch-break': {
    title: 'Todo el cuerpo al mediodía',
    description: 'Movilidad, fuerza y estiramientos que puedes hacer con ropa de trabajo.',
  },
  'back-standing-break': {
    title: 'Pausa de espalda de pie',
    description: 'Movimientos fáciles de pie para una espalda que lleva mucho rato quieta.',
  },
  'back-chair': {
    title: 'Cuida tu espalda en silla',
    description: 'Movimientos de espalda pequeños y cómodos, todos en la silla.',
  },
  'back-gentle-day': {
    title: 'Días de espalda rígida',
    description: 'Básculas y balanceos mínimos para una rigidez leve que ya conoces.',
  },
  'back-after-birth': {
    title: 'Core suave posparto',
    description: 'Respiración, suelo pélvico y abdomen suave, cuando lo apruebe tu matrona o tu médico.',
  },
  'back-evening-ease': {
    title: 'Alivio de espalda nocturno',
    description: 'Mueve, estira y descansa la espalda tras un día de silla o de cargar peso.',
  },
  'back-steady-core': {
    title: 'Core firme para tu espalda',
    description: 'Posturas breves para todo el tronco, en días en que la espalda está tranquila.',
  },
  'back-foundations': {
    title: 'Bases para tu espalda',
    description: 'Una primera rutina prudente que empieza en la silla y pasa a la colchoneta.',
  },
  'back-lift-and-carry': {
    title: 'Fuerza para cargar peso',
    description: 'Gana la fuerza de piernas y tronco que piden las cargas de cada día.',
  },
  'knee-before-you-stand': {
    title: 'Antes de levantarte',
    description: 'Mueve las rodillas rígidas antes de dejar el asiento.',
  },
  'knee-lying-basics': {
    title: 'Rodillas sin carga',
    description: 'Trabajo suave de muslos en el suelo, sin peso sobre las rodillas.',
  },
  'knee-standing-five': {
    title: 'Tus rodillas en cinco minutos',
    description: 'Flexiones cortas de rodilla y trabajo de caderas, con un apoyo.',
  },
  'knee-chair-strength': {
    title: 'Rodillas fuertes con la tele',
    description: 'Fortalece los muslos en una silla firme mientras ves tu programa.',
  },
  'knee-friendly-cardio': {
    title: 'Cardio que cuida las rodillas',
    description: 'Sube el pulso con suavidad, sin saltos ni sentadillas.',
  },
  'knee-hip-support': {
    title: 'Caderas y rodillas firmes',
    description: 'Elevaciones de pierna en el suelo para los músculos que sostienen las rodillas.',
  },
  'knee-foundations': {
    title: 'Bases para tus rodillas',
    description: 'Fuerza en silla y con apoyo para principiantes, tres días por semana.',
  },
  'knee-ready-for-stairs': {
    title: 'Fuerza para las escaleras',
    description: 'Gana fuerza y control para los escalones, cuando lo básico ya sea fácil.',
  },
  'strength-one-small-step': {
    title: 'Un pequeño paso',
    description: 'Un empuje, un ejercicio de piernas y un estiramiento. Por hoy, basta.',
  },
  'strength-nap-time': {
    title: 'Fuerza durante su siesta',
    description: 'Sentadillas y flexiones silenciosas mientras tu peque duerme.',
  },
  'strength-chair-workout': {
    title: 'Todo el cuerpo en silla',
    description: 'Alterna brazos y piernas en la silla, a un ritmo que te deje hablar.',
  },
  'strength-no-jump-cardio': {
    title: 'Cardio sin saltos',
    description: 'Dos tandas de pasos y boxeo que no molestan a los vecinos.',
  },
  'strength-core-challenge': {
    title: 'Reto de core',
    description: 'Planchas por todos los lados, para personas con experiencia y sin molestias de espalda ni muñecas.',
  },
  'strength-beginner-full-body': {
    title: 'Cuerpo completo para empezar',
    description: 'Tu primera rutina de fuerza, con ayuda de una pared y una colchoneta.',
  },
  'strength-full-body': {
    title: 'Fuerza de cuerpo completo',
    description: 'Piernas, brazos y tronco, dos o tres días por semana. Sin gimnasio.',
  },
  'strength-power-circuit': {
    title: 'Circuito de potencia',
    description: 'Saltos, zancadas y planchas para personas en forma y con espacio.',
  },
};
