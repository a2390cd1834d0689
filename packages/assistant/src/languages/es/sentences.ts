export const terms = {
  el: `el | la | los | las`,
  un: `un | una | otro | otra`,
  the: `<el> | un | una | unos | unas | este
    | esta &(!(hech* | list* | terminad* | en))
    | ese | esa | mi | mis | su | sus | nuestro | nuestra`,
  clitic: `me | te | se | le | les | nos | lo | la | los | las`,
  is: `es | son | esta | estan | estoy | estamos | sea | sera | era | queda | quedan`,
  have: `he | has | ha | hemos | han`,
  participle: `*ado | *ada | *ados | *adas | *ido | *ida | *idos | *idas | hech* | *uesto`,
  must: `(tiene | tienen | tengo | tenemos | tienes | (va | van | voy | vamos) a tener | tendr*
        | hay | habra | habria) que
    | (debe | deben | debo | debemos | deberia*) [de]`,
  put: `pon~ | pone~ | ponga~`,
  create: `crea~ | cree~ | anad* | agreg* | haz~ | hace~ | haga~ | <put> | apunt* | anot* | abre~
    | abri~ | abra~ | registr* | mete~ | meta~ | programa~ | genera~ | monta~
    | (da | dar | das) de alta | agenda~ | necesito | necesitamos | quiero | tengo | tenemos | hay
    | toma nota de | hace falta | ocupo | ocupamos | ingresa~ | introduce~ | introducir | incluye~
    | hagamos | arma~
    | prepara~ &(<un> [nuevo | nueva] (<groupNoun> | tarea | turno | solicitud))
    | organiza~ &(<un> <groupNoun>)`,
  change: `cambia~ | cambie~ | actualiza~ | modifica~ | edita~ | corrige~ | corregir | ajusta~`,
  delete: `elimina~ | elimine~ | borra~ | borre~ | cancela~ | cancele~ | anula~ | anule~ | quita~
    | quite~ | suprime~ | suprimir | descarta~ | cargate | deshazte de | suspende~`,
};

export const cues = {
  abbreviation: `sr | sra | srta | dr | dra | ene | feb | mar | abr | jun | jul | ago | sep | sept
    | oct | nov | dic | lun | mie | jue | vie | sab | dom | tel | tfno | aprox`,
  hesitation: `eh | ehh | em | emm | ehm | mm | mmm | um | ah | eee`,
  stutter: `el | un | una | de | para | a | en | y | que | crea | tarea`,
  courtesy: `^ (<greeting>)+ | <signOff> [gracias] $ | por favor | porfa | porfi | porfavor
    | [muchas | mil] gracias por (todo | (la | tu) ayuda) | oficialmente
    | [muchas | mil] gracias !(por !(favor))
    | cuando (puedas | tengas un (momento | rato))
    | si (puedes | puede ser | es posible | no te importa)
    | o sea | si no es molestia`,
  greeting: `hola que tal | buenas (tardes | noches) | antes de que se me olvide | escucha
    | perdon | si (mira | oye | bueno) | a ver a ver | una cosa mas`,
  signOff: `[y] eso es todo | y (listo | ya esta | nada mas) | de acuerdo | hasta luego | adios
    | chao | andale | orale`,
  preamble: `<conjunction> | vale | ok | bueno | pues | oye | mira | hola | venga | a ver | anda
    | este &(!(@when)) | entonces | ahora | nada | perdona | buenas | buenos dias
    | (una | 2 | 3 | otra) cosa*
    | [<clitic>] (puedes | podrias | puede | podria | podemos | podeis)
    | (quiero | quisiera | necesito | me gustaria | queria) [que &(!(<who> | alguien))]
    | vamos a | hazme el favor de | te importa* | hay que | mejor | 1th | asi que | creo que
    | a el final
    | (me | le | nos | se lo | se la) &(<commandVerb>)
    | lo siento | disculpa | por cierto | ah | oiga | buenas tardes | ahorita`,
  conjunction: `y | e | tambien | ademas | luego | despues !(de) | pero | de paso`,
  commandVerb: `crea~ | anade~ | anadir* | agrega~ | haz~ | <put> | apunta~ | anota~ | abre~
    | registra~ | mete~ | programa~ | nueva | nuevo | recuerda~ | di~ | pide~ | encarga~ | marca~
    | da~ | cierra~ | completa~ | termina~ | empieza~ | inicia~ | <delete> | aplaza~ | pospon~
    | pospone~ | retrasa~ | atrasa~ | posterga~ | mueve~ | mover~ | pasa~ | adelanta~ | alarga~
    | acorta~ | amplia~ | asigna~ | reasigna~ | <change> | renombra~ | saca~ | intercambia~
    | rechaza~ | deja~ | sube~ | baja~ | solicita~
    | busca~ &(… (alguien | cambio | quien))
    | tarea &(para)`,
  runOn: `recuerdame
    | (crea | anade) <un> (tarea | turno | grupo | solicitud)
    | aplaza | pospon | reasigna | dile a | rechaza
    | (cancela | borra | elimina | marca | asigna) (<el> | lo de)
    | (anade | mete | saca | quita) a @member
    | (mueve | pasa | cambia | retrasa | adelanta | quita | renombra | alarga) (<el> | lo de | mi)
    | (pidele | dale | pon | ponle | agrega) a @member
    | (nueva | nuevo) (tarea | solicitud | turno | grupo)
    | crea el grupo
    | (ahora | asi que | vale | ah) <commandVerb> (<the> | a @member | lo de)`,
  editVerb: `aplaza~ | pospon~ | retrasa~ | mueve~ | cancela~ | borra~ | elimina~ | rechaza~
    | reasigna~`,
  sharedVerb: `anade | agrega | mete | pon~ | quita~ | saca | pasa~ | mueve | dile | pidele
    | asigna~ | dale | aplaza | pospon | retrasa | marca | cancela | borra | elimina | apunta`,
  verbWithoutObject: `<verb>`,
  verbless: `!(… <statement>) ([a] @member | @group | <el> | lo de | mi)`,
  thatGroup: `(el | ese) <groupNoun>`,
  bareRemoval: `(saca | quita) a <people>
    | sacalo | sacala`,
  bareAddition: `(anade~ | agrega~ | mete~ | suma~) [tambien] a <people> [tambien]`,
  another: `[crea | anade] (otra | otro) [mas] &(para | de | que | llamad* | <verb> | @when)`,
  question: `que (hay !(que) | tal | es | hora | tiempo | dia | tarea* | turno* | tengo | tiene
        | pasa* | queda* | falta* | grupo* | solicitud*)
    | [a | de | para | con | hasta] (quien !(me | puede | pueda) | quienes | cuando | cuanto*
        | cuanta* | cual | cuales | donde)
    | como !(<clitic> | no | @member) | a que | por que | dime | sabes | muestra* | ensena*
    | no se si | (comprueba | me pregunto) si | saber | si (esta | ha) | como se !(<have>)`,
  politeQuestion: `puede* | podria* | podemos | puedo | te importa*
    | alguien !([ya] [<clitic>]+ (ha | *o) | <el> | lo de | $)
    | quien me (cubre | cambia) | (vale | ok) $ | es posible | que tal si
    | ^ [<preamble>]+ [@member] (me | le | les | nos | se) [lo | la] (*as | *es)`,
  prohibition: `(no | nunca) [(vayas a | hace falta | quiero | es necesario | hay) [que]]
        [<clitic>]+ (crees | anadas | agregues | hagas | pongas | apuntes | abras | metas
        | recuerdes | digas | pidas | marques | des | cierres | elimines | borres | canceles
        | anules | quites | aplaces | pospongas | retrases | muevas | pases | adelantes | alargues
        | asignes | cambies | renombres | saques | rechaces | toques | crear | anadir | <delete>
        | aplazar | posponer | asignar | marcar | rechazar | cambiar &(… turno))`,
  offTopic: `luces | musica | cancion* | radio | podcast | volumen | altavoz | noticias | trafico
    | receta* | pelicula* | chiste
    | (ver | decir | saber | reconocer) que`,
  musing: `(iba | ibamos) a | espero que | ojala
    | (estoy | estaba | estamos) pensando
    | a lo mejor | quiza*
    | igual (hay que | tenemos que | toca)
    | tal vez | puede que
    | ya (te | os) (dire | digo | aviso)
    | no (creo | se si | estoy segur*) | dudo | suele* | normalmente | siempre !(no) | verdad $
    | de repente | capaz que | lo mismo hay que | no se $`,
  retraction: `olvidalo | dejalo | no he dicho nada | mejor no | da igual`,
  negation: `(no | nunca | nadie | sin | ni | tampoco | de todo menos)
        [<clitic> | <have> | <is> | sido
        | hace falta | quiero | hay | <must> | que | (voy | va | vamos | van) a
        | vayas a | todavia | aun
        | puedo | puede | podemos | pueden | podido | de el todo | estar]+`,
  correction: `(no | perdon | perdona | digo | quiero decir | mejor dicho | mejor | espera | bueno
        | que diga)+`,
  apology: `perdon | perdona | digo | decir | dicho | espera | diga | no mejor`,
  correctionLead: `a | para | <el> | de | hasta | con | en | antes`,
  statement: `<is> | <have> | tiene | tienen | tengo | puede | va | viene | hay | hace | huele`,
  predicate: `<statement> | ya | list* | hech* | terminad*`,
  backReference: `(*la | *lo | *rlas | *rlos) &(como | a | para | urgente | @when | $)`,
  personPronoun: `ponle | dale | dile | pidele | quitale | asignale | metel* | anadel* | sacal*
    | (ponlo | ponla) &(en) | su`,
  leadingClitic: `(se | le | les | lo | la | los | las) &(_ (<the> | a | de | en | $))`,
  listJoint: `(y | e) [<el> | lo] [de] [<el>] | <el>`,
  domainNoun: `tarea* | solicitud* | turno* | grupo | cuadrante | (a | en | de) [el] @group`,
  fieldNoun: `tarea* | solicitud | pedido | turno* | <groupNoun> | prioridad | fecha | plazo
    | nombre | titulo | numero | telefono | punto* | foto | <clientNoun> | <unit> | <dayPart>
    | nuev* | <next> | lista | # | #th | mas`,

  smallWord: `<el> | lo | un | una | unos | unas | de | del | a | al | en | para | por | con | y
    | e | o | que | mi | su | sus | the | of`,
  adverb: `*mente | ahorita | bastante | bien | entero | entera | rapido | suficiente | tampoco`,
  nameLink: `<el> | un | una | de | the | of | todos | todas`,
  article: `<the> | lo de`,
  definite: `<el>`,
  ofThe: `de [<the>]`,
  indefinite: `<un>`,
  possessive: `'s`,
  barePossessive: ``,
  object: `<the> | como | a @member`,
  directObject: `<el> | <un>`,

  person: `@member | me | mi | mis | yo | ponme | meteme | anademe | agregame | sacame | quitame
    | sumame | incluyeme | apuntame | dame~ | asigname~ | pasame~ | creame | tengo | debo
    | necesito $`,
  people: `(@member | ponme | meteme | anademe | agregame | sacame | quitame | apuntame | pasame
        | sumame | incluyeme | yo | a mi) [[y | e] [a] (@member | yo | mi !(turno))]+`,
  who: `@member [[y | e] [a] @member]+ | mi !(turno*) | yo
    | [(alguien | los | las | la gente | el personal | los chicos | las chicas | todos los) de]
        [<el>] [<groupNoun> [de]] @group`,
  beforeName: `a | para | de | con | que | y | <clitic> (haga | hace | hara) | responsable | si`,
  beforeRecipient: `a | de | para | con`,
  beforeCommonNoun: `el | la | los | un | una | <next> | cada | (para | de | hasta | a) este | las`,
  afterName: `tiene | debe | puede | hace | trabaja | entra | sale | ya | ha | esta | no | ahora
    | se | va | que | viene | libra | descansa | cubre | y @member`,
  nameOrKeyword: `marco &((el | la | un | una) (senor* | client*) | don | dona)
    | <commandVerb> | <smallWord> | <is>`,

  textLead: `para | de | que (se llame | diga | es | sea) | llamada | titulada | [con] [el] titulo
    | sobre | y | [que] <must> | que | lo de | es
    | sin (fecha [limite] | plazo | asignar)
    | se llama | titulo | nombre | con el nombre [de] | que consist* en | que ponga
    | no se olvide* de | se acuerde* de | se encargue* de | este &(<verb>)`,
  reason: `porque | ya que | para que | es que | pues
    | que (<is> | <have> | <clitic> | no | ya | hay | viene* | tiene* | tengo | tenemos | hace
        | huele* | gotea | falta* | llega* | va | van | luego)`,
  cause: `porque | ya que`,
  aside: `<reason> | pero !(no (<el> | use* | toque*) | solo | sin)
    | y (ponla | marcala | hazla | asignala | asignasela | dasela)
    | (seria | estaria) (genial | bien | ideal | perfecto | estupendo)`,
  subordinator: `cuando | si | comprobar | asegurar* | verificar | confirmar | decir* | avisar*
    | mirar | revisar $`,
  continuation: `sobre | para | con | de | a | en | y | por | antes | despues | <qualifier>`,
  qualifier: `sin | usando | menos | excepto | salvo | detras | debajo | delante | encima | junto
    | si | solo`,
  dangling: `y | e | o | pero | para | por | a | de | con | en | <el> | un | una | que | es | sea
    | como | tambien | vale | anda | venga | (a partir de | desde) ahora | de ahora en adelante
    | ya | anotalo | apuntalo | apuntamelo | ponlo | ahora mismo | ya mismo`,

  phoneNoun: `telefono | movil | celular | numero | tel | tfno | contacto | cel | whatsapp`,
  phoneDigits: `[<plus>] ([<double> | <triple>] # [- &(#)])+ [[<double> | <triple>] #]+
        !([de] <month>)`,
  plus: `mas | \\+`,
  zero: `cero`,
  double: `doble`,
  triple: `triple`,
};
