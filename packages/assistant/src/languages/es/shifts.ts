export const terms = {
  turno: `turno | turnos | horario | jornada | hora de (entrada | salida)`,
  workplace: `<turno> | trabajo | curro | chamba | local | tienda | obra | oficina | <business>`,
};

export const cues = {
  shiftNoun: `<turno> | cuadrante`,
  newShift: `(<create> | dale | dame | asigna~ | planifica~ | tiene | hara | trabaja)
        [(a | para) <who>] [@when] (<un> [nuevo] | [nuevo]) turno
    | apunta~ a @member &(@when durante @duration)
    | @member echa* una mano &(@when)
    | nuevo turno | turno nuevo | ^ turno (para | de noche)
    | (<put> | apunta~ | mete~ | anade~) [a <who>] (en | a) el (cuadrante | horario)`,
  existingShift: `(mi | mis | su) <turno> | <turno> [de @when] de @member | <declineShift>
    | <swapShift> | <delete>`,
  ownShift: `ponme | apuntame | anademe | meteme | creame | dame | asigname | quitame | para mi
    | yo | trabajo &(@when | de) | entro | salgo | me quedo | hago | puedo | cambiar el turno
    | cambiarme | cambiame | tengo que | voy a | hago yo | quitarme`,
  notWorking: `no | nunca | ayer | pasado | pasada | estuvo | hizo`,
  days: `@when [[y | <through>] @when]+`,
  through: `a | hasta`,
  notShiftDay: `<ratherThan> | turno de @when &(… @when … @when)`,

  shiftOwner: `(mi | mis) [proximo] &(<turno>)
    | (<turno> | entrada | salida | el) [de @when | de (noche | tarde)]+ (de | que (tiene | hace))
        @member
    | <turno> que tengo
    | (en (vez | lugar) de | (cubr* | sustitu* | reemplaz* | suple | suplir*) a) @member
    | quita~ &(… <turno>) a @member | me &(cubr* | cambi* | sustitu*) | conmigo
    | (hace | haga | hara | cubre) @when de @member
    | le (hace | hara | cubr*) (el turno [de @when] | @when) a @member`,
  strangersShift: `<turno> de !(@when) | el cuadrante | todos los <turno>`,
  toSpeaker: `a mi !(<turno>) | damelo | dame | pasamelo | yo`,
  shiftDays: `<turno> de @when [y [el] [de] @when]+`,
  nextShift: `<next> turno`,
  newShiftDay: `(a | para) @when`,

  declineShift: `rechaz* | rechac* | declin* | renuncia~ | (di | decir | digo) que no
    | no acepto | renuncio
    | no quiero [hacer | trabajar] (el | mi) <turno>
    | paso de (el | mi)`,
  cannotWork: `no (puedo | podre | voy a poder) (trabajar | ir !(a <el> !(<workplace>) _)
        | llegar | presentarme | acudir
        | estar | coger | tomar | aceptar | cubrir | asistir | tengo | porque | estoy | es que
        | venir | hacer~ | @when | $ | con el turno)
    | no estoy disponible
    | no voy a (ir | trabajar | venir | estar | asistir | llegar)
    | no (ire | vendre | voy $ | voy @when | vengo | estare | tengo disponibilidad)
    | no (cuentes | conteis | cuenten | cuente) conmigo
    | me (es | resulta | va a ser) imposible
    | no me ((viene | va) bien | es posible) | (voy a | tengo que) faltar | falto
    | no (puedo | podre | voy a poder) &(<reason>)`,
  swapShift: `intercambi* | permut*
    | (un | el | pide | pedir | solicita~ | busco) cambio
    | cambio de turno
    | (cambi*) &(… con (alguien | @member | un companer* | una companer* | otr*))
    | (alguien | quien) … (cubr* | cambi* | haga | hacer* | sustitu*)
    | me (cubr* | sustitu*) | cubrirme | sustituto | sustituta | relevo | si … me (cambi* | hace)
    | reemplazo | suplente | me (reemplac* | reemplaz*) | ofrece~
    | me (puede* | podria*) (hacer | cubrir | cambiar)
    | otra persona
    | (puedo | quiero | necesito | gustaria | quisiera) cambiarle !(… @member @when)
    | @member me (cambia | cambie | hace | haga)
    | alguien (quiere | le interesa) mi | cambi* conmigo
    | @member (quiere | coge | toma | se queda [con] | hace | haga
        | puede (hacer | coger | tomar)) mi
    | (ceder | cede~ | pasar~ a alguien) mi
    | busca~ a alguien
    | alguien lo (quiere | coge | hace)
    | que me cambi*
    | alguien … (tom* | cog* | coj* | (se quede | quedarse) [con]) mi`,
  coverWanted: `me cubr* | cubrirme | trabajar | no (puedo | podre | voy a poder) | rechazalo
    | hago yo`,
  deleteShift: `<delete> | saca~
    | (dale | da | tiene | tenga) … libre
    | libra | libera~
    | @member [ya] no ([va a | tiene que | puede] (trabaj* | viene | venir | vendra) | tiene turno
        | entra)
    | no (hace falta | necesito | necesitamos | (voy | vamos) a necesitar) (que (venga | trabaje)
        | a) @member
    | no (hace falta | necesito | necesitamos) que @member (venga | trabaje)
    | descansa | descanse | libre $ | que @member no (venga | trabaje)
    | que no (venga | trabaje) @member | @member [ya] no hace falta
    | tiene (fiesta | descanso | permiso | vacaciones)
    | ^ fuera | deja~ libre
    | esta de (baja | vacaciones) &(@when)
    | librar | librara`,
  changeShift: `<change> | <wholeShift> | <shiftStart> | <shiftEnd> | da~ | asigna~ | reasigna~
    | <instead> | sustitu* | cubr* | [que] lo (haga | hace | hara)
    | (hace | haga | hara | va a hacer | coge | toma | se queda [con]) el turno de
    | ahora (es | trabaja) | (sea | sera | ser)
    | <put> &(el <turno> | mi | a @member en el turno de)
    | reemplaz* | suple | suplir* | ponselo | entra por | va por
    | (es | va | pasa) (para | a) &(@member)
    | (hace | haga | hara) &(@when de @member)
    | le (hace | hara) el turno`,
  changeOrSwap: `<change>`,
  wholeShift: `mueve~ | mover~ | pasa~ | retras* | atras* | adelant* | aplaz* | pospon*
    | traslada~`,
  shiftStart: `no (entra | entro | entrara | empieza | empiezo | viene | llega) hasta
    | entra | entre !(@when) | entrar* | entro | entrada | entrando | empiez* | empiece | empez*
    | comienz* | comience | inicio | venga | viene | llega | llegue | llegar* | venir | vendra`,
  shiftEnd: `sale | salga | salir | saldra | salgo | salida | termin* | acab* | hasta
    | <lengthen> | <shorten> | (se | me) (qued* | vaya | va | retira) | irse
    | irme | marcharse | quedarse | quedarme
    | (se | me) <must> (ir | quedar) | hora (de fin | final)
    | (fin | final) de (el | mi | su) &(<turno>)
    | finaliz* | finalic*`,
  edgeNoun: `entrada | salida | inicio | fin | final`,
  sooner: `antes | adelant* | menos | mas (pronto | temprano)`,
  shorten: `acort* | recort* | reduc* | (quita~ | resta~) &(@duration)`,
  lengthen: `alarg* | amplia~ | extiende~ | prolonga~ | (anade~ | suma~ | agrega~) &(@duration)`,
};
