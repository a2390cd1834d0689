export const terms = {
  turno: `turno | turnos | horario | jornada`,
};

export const cues = {
  shiftNoun: `<turno> | cuadrante`,
  newShift: `(<create> | dale | dame | asigna~ | planifica~ | tiene | hara | trabaja)
        [(a | para) <who>] [@when] (<un> [nuevo] | [nuevo]) turno
    | nuevo turno | turno nuevo | ^ turno (para | de noche)
    | (<put> | apunta~ | mete~ | anade~) [a <who>] (en | a) el (cuadrante | horario)`,
  existingShift: `(mi | mis | su) <turno> | <turno> [de @when] de @member | <declineShift>
    | <swapShift> | <delete>`,
  ownShift: `ponme | apuntame | anademe | meteme | creame | dame | asigname | quitame | para mi
    | yo | trabajo &(@when | de) | entro | salgo | me quedo | hago | puedo | cambiar el turno
    | cambiarme | cambiame`,
  notWorking: `no | nunca | ayer | pasado | pasada | estuvo | hizo`,
  days: `@when [[y | <through>] @when]+`,
  through: `a | hasta`,
  notShiftDay: `<ratherThan> | turno de @when &(… @when … @when)`,

  shiftOwner: `(mi | mis) [proximo] &(<turno>)
    | (<turno> | entrada | salida | el) [de @when | de (noche | tarde)]+ (de | que (tiene | hace))
        @member
    | <turno> que tengo
    | (en (vez | lugar) de | (cubr* | sustitu*) a) @member
    | quita~ &(… <turno>) a @member | me &(cubr* | cambi* | sustitu*)`,
  strangersShift: `<turno> de !(@when)`,
  toSpeaker: `a mi !(<turno>) | damelo | dame | pasamelo | yo`,
  shiftDays: `<turno> de @when [y [el] [de] @when]+`,
  nextShift: `<next> turno`,
  newShiftDay: `(a | para) @when`,

  declineShift: `rechaz* | rechac* | declin* | renuncia~ | di que no | no acepto | renuncio`,
  cannotWork: `no (puedo | podre | voy a poder) (trabajar | ir | venir | hacer~ | @when | $
        | con el turno)
    | no estoy disponible | no voy a (ir | trabajar) | no cuentes conmigo
    | me (es | resulta | va a ser) imposible
    | no me (viene bien | es posible)`,
  swapShift: `intercambi* | permut*
    | (un | el | pide | pedir | solicita~ | busco) cambio
    | cambio de turno
    | (cambi*) &(… con (alguien | @member | un companer* | una companer* | otr*))
    | (alguien | quien) … (cubr* | cambi* | haga | hacer* | sustitu*)
    | me (cubr* | sustitu*) | cubrirme | sustituto | sustituta | relevo`,
  coverWanted: `me cubr* | cubrirme | trabajar`,
  deleteShift: `<delete> | saca~
    | (dale | da | tiene | tenga) … libre
    | libra | libera~
    | @member [ya] no (trabaja | viene | tiene que venir)
    | no (hace falta | necesito | necesitamos) (que (venga | trabaje) | a) @member`,
  changeShift: `<change> | <wholeShift> | <shiftStart> | <shiftEnd> | da~ | asigna~ | reasigna~
    | <instead> | sustitu* | cubr* | [que] lo (haga | hace | hara)
    | (hace | haga | hara) el turno de | ahora (es | trabaja) | (sea | sera | ser)
    | <put> &(el <turno> | mi | a @member en el turno de)`,
  changeOrSwap: `<change>`,
  wholeShift: `mueve~ | mover~ | pasa~ | retras* | atras* | adelant* | aplaz* | pospon*
    | traslada~`,
  shiftStart: `entra | entre !(@when) | entrar* | entro | entrada | entrando | empiez* | empiece
    | empez* | comienz* | comience | inicio | venga | viene | llega | llegue`,
  shiftEnd: `sale | salga | salir | saldra | salgo | salida | termin* | acab* | hasta | alarg*
    | acort* | recort* | amplia~ | extiende~ | prolonga~ | (se | me) (qued* | vaya | va) | fin
    | final*`,
  edgeNoun: `entrada | salida | inicio | fin | final`,
  sooner: `antes | adelant* | acort* | recort* | menos | mas (pronto | temprano)`,
};
