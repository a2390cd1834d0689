import type { Starter } from './starter';

export const cafe: readonly Starter[] = [
  {
    title: ['Open the café', 'Abrir la cafetería'],
    repeatRule: 'daily',
    dueTime: '07:45',
    bonusPoints: 5,
    checklist: [
      [
        'Switch on the espresso machine and let it heat up',
        'Encender la cafetera y dejar que coja temperatura',
      ],
      [
        'Log fridges (5 °C or below) and freezers (−18 °C or below)',
        'Anotar neveras (5 °C o menos) y congeladores (−18 °C o menos)',
      ],
      ['Dial in the grinder and taste a shot', 'Ajustar el molino y probar un espresso'],
      [
        'Stock the milk, earliest date at the front',
        'Reponer la leche, con la que caduca antes delante',
      ],
      [
        'Fill the display and check its allergen labels',
        'Llenar la vitrina y revisar las etiquetas de alérgenos',
      ],
      ['Count the float and test the card reader', 'Contar el fondo de caja y probar el datáfono'],
      [
        'Set out tables and the sign, then unlock',
        'Sacar las mesas y la pizarra, y abrir la puerta',
      ],
    ],
  },
  {
    title: ['Close the café', 'Cerrar la cafetería'],
    repeatRule: 'daily',
    dueTime: '19:00',
    photoRequired: true,
    bonusPoints: 10,
    checklist: [
      [
        'Backflush the group heads with detergent',
        'Limpiar los grupos con el filtro ciego y detergente',
      ],
      [
        'Soak the baskets and purge the steam wands',
        'Dejar los filtros en remojo y purgar los vaporizadores',
      ],
      [
        'Empty the knock box, drip tray and hopper',
        'Vaciar el cajón de posos, la bandeja y la tolva',
      ],
      [
        'Cover, date and chill open food; log the waste',
        'Tapar, fechar y refrigerar lo abierto; anotar la merma',
      ],
      ['Sanitise the counters and mop the floor', 'Desinfectar la barra y fregar el suelo'],
      ['Cash up and put the takings in the safe', 'Cuadrar la caja y guardar la recaudación'],
      ['Take out the bins, set the alarm and lock up', 'Sacar la basura, poner la alarma y cerrar'],
    ],
  },
  {
    title: ['Take in a delivery', 'Recibir un pedido'],
    checklist: [
      ['Check quantities against the delivery note', 'Comprobar las cantidades con el albarán'],
      [
        'Probe chilled and frozen goods and log the temperatures',
        'Medir y anotar la temperatura de refrigerados y congelados',
      ],
      [
        'Send back anything damaged, warm or short-dated',
        'Devolver lo dañado, templado o a punto de caducar',
      ],
      [
        'Put chilled goods away first, new behind old',
        'Guardar primero lo frío, con lo nuevo detrás',
      ],
      ['Sign the note and mark what is missing', 'Firmar el albarán y anotar lo que falta'],
    ],
  },
  {
    title: ['Deep-clean the coffee station', 'Limpieza a fondo de la zona de café'],
    repeatRule: 'weekly',
    photoRequired: true,
    bonusPoints: 15,
    checklist: [
      ['Take out and scrub the shower screens', 'Desmontar y cepillar las duchas'],
      ['Check the group seals for cracks', 'Revisar que las juntas no tengan grietas'],
      ['Unplug the grinder and brush out the burrs', 'Desenchufar el molino y cepillar las muelas'],
      ['Soak the steam tips in milk cleaner', 'Dejar las boquillas de vapor en limpiador de leche'],
      ['Empty and wash the milk fridge', 'Vaciar y lavar la nevera de la leche'],
      ['Check the date on the water filter', 'Mirar la fecha del filtro de agua'],
    ],
  },
  {
    title: ['Count stock and order', 'Hacer inventario y pedido'],
    repeatRule: 'weekly',
    dueTime: '15:00',
    bonusPoints: 5,
    checklist: [
      ['Count beans, decaf and tea', 'Contar el café, el descafeinado y las infusiones'],
      [
        'Count milk, plant drinks and syrups',
        'Contar la leche, las bebidas vegetales y los siropes',
      ],
      [
        'Count cups, lids, napkins and till rolls',
        'Contar vasos, tapas, servilletas y rollos de tique',
      ],
      [
        'Look at next week’s bookings and holidays',
        'Mirar los encargos y festivos de la próxima semana',
      ],
      [
        'Send the orders before each supplier’s cut-off',
        'Enviar los pedidos antes del cierre de cada proveedor',
      ],
    ],
  },
];
