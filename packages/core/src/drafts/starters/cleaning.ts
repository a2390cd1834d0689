import type { Starter } from './starter';

export const cleaning: readonly Starter[] = [
  {
    title: ['Load the van', 'Cargar la furgoneta'],
    repeatRule: 'daily',
    repeatDays: [1, 2, 3, 4, 5],
    dueTime: '07:30',
    checklist: [
      ['Sign out the keys for today’s addresses', 'Recoger y anotar las llaves de hoy'],
      [
        'Pack clean cloths and mop heads in every colour',
        'Llevar bayetas y mopas limpias de cada color',
      ],
      ['Refill the bottles and check their labels', 'Rellenar los envases y revisar sus etiquetas'],
      [
        'Empty the vacuum and check its filter and cable',
        'Vaciar la aspiradora y revisar el filtro y el cable',
      ],
      [
        'Pack gloves, bin bags and wet-floor signs',
        'Llevar guantes, bolsas y señales de suelo mojado',
      ],
    ],
  },
  {
    title: ['Regular home clean', 'Limpieza habitual de vivienda'],
    photoRequired: true,
    bonusPoints: 10,
    checklist: [
      [
        'Read the client’s notes and report any damage first',
        'Leer las notas del cliente y avisar antes de cualquier daño',
      ],
      ['Dust each room from top to bottom', 'Quitar el polvo de arriba abajo en cada habitación'],
      [
        'Kitchen: hob, worktops, cupboard fronts and sink',
        'Cocina: placa, encimera, frentes y fregadero',
      ],
      [
        'Bathroom: mirror, basin, shower, and the toilet last',
        'Baño: espejo, lavabo, ducha y, al final, el inodoro',
      ],
      ['Make the beds and empty the bins', 'Hacer las camas y vaciar las papeleras'],
      ['Vacuum, then mop towards the door', 'Aspirar y fregar hacia la puerta'],
      ['Shut the windows and lock up', 'Cerrar las ventanas y echar la llave'],
    ],
  },
  {
    title: ['Office clean', 'Limpieza de oficina'],
    repeatRule: 'daily',
    repeatDays: [1, 2, 3, 4, 5],
    dueTime: '21:00',
    bonusPoints: 5,
    checklist: [
      ['Empty the bins and keep recycling apart', 'Vaciar las papeleras y separar el reciclaje'],
      ['Wipe the desks without moving papers', 'Limpiar las mesas sin mover los papeles'],
      [
        'Disinfect handles, switches and lift buttons',
        'Desinfectar pomos, interruptores y botones del ascensor',
      ],
      ['Clean the kitchenette and run the dishwasher', 'Limpiar la cocina y poner el lavavajillas'],
      ['Vacuum carpets and mop hard floors', 'Aspirar la moqueta y fregar los suelos'],
      ['Turn off the lights and set the alarm', 'Apagar las luces y poner la alarma'],
    ],
  },
  {
    title: ['Washroom round', 'Repaso de aseos'],
    bonusPoints: 5,
    checklist: [
      ['Put out the wet-floor sign', 'Colocar la señal de suelo mojado'],
      [
        'Apply toilet cleaner and let it work; never mix it with bleach',
        'Aplicar el limpiador de WC y dejarlo actuar; no mezclarlo con lejía',
      ],
      ['Clean mirrors, taps and basins', 'Limpiar espejos, grifos y lavabos'],
      [
        'Scrub toilets and urinals, with the red cloths only',
        'Frotar inodoros y urinarios, solo con las bayetas rojas',
      ],
      ['Refill soap and paper', 'Reponer el jabón y el papel'],
      ['Mop and sign the log', 'Fregar y firmar el registro'],
    ],
  },
  {
    title: ['End-of-tenancy clean', 'Limpieza de fin de alquiler'],
    photoRequired: true,
    bonusPoints: 25,
    checklist: [
      ['Photograph every room before starting', 'Fotografiar cada habitación antes de empezar'],
      [
        'Degrease the oven, racks and extractor filter',
        'Desengrasar el horno, las rejillas y el filtro de la campana',
      ],
      [
        'Defrost and wash the fridge, and leave it ajar',
        'Descongelar y lavar la nevera, y dejarla entreabierta',
      ],
      ['Wipe inside every cupboard and drawer', 'Limpiar por dentro todos los armarios y cajones'],
      ['Descale the taps, shower screen and tiles', 'Quitar la cal de grifos, mampara y azulejos'],
      [
        'Wash windows, frames, radiators and skirting',
        'Limpiar cristales, marcos, radiadores y rodapiés',
      ],
      [
        'Do the floors last, then return the keys',
        'Hacer los suelos al final y devolver las llaves',
      ],
    ],
  },
];
