export const terms = {
  theGroup: `[<el> [de]] [<groupNoun> [de | llamado | que se llama] [<el>]] @group`,
};

export const cues = {
  groupNoun: `grupo | grupos | equipo | equipos | cuadrilla | brigada`,
  beforeGroup: `<groupNoun> [de | llamado] [<el>] | @member … (a | de | en) [<el>] | renombra~`,
  newGroup: `!(… <gathering>) ((crea~ | cree~ | monta~ | forma~ | arma~ | (da | dar) de alta)
        [<un> | el | la] [nuevo | nueva] <groupNoun> [nuevo | nueva] | <create> <un>
        [nuevo | nueva] <groupNoun> [nuevo | nueva] | (nuevo | nueva) <groupNoun> | <groupNoun>
        (nuevo | nueva) | <un> <groupNoun> &(<called>) | (anade | agrega) [el] grupo
        !([de] @group))`,
  beforeGroupName: `_`,
  called: `llamado | llamada
    | [que] se (llame | llama | llamara)
    | llamalo | [con] [el] nombre [de] | ponle [de nombre]
    | (lo | le) (llamas | llamamos | pones)`,
  whereabouts: `@member esta en [<el>] @group !(ahora | tambien)
    | @group un (momento | rato)`,
  gathering: `de (whatsapp | telegram | facebook | chat | musica | rock | pop | jazz)`,
  afterNameInFrame: `<groupNoun>`,
  groupNameLead: `(de | para) [<el>] | ahora`,
  afterGroupName: `(con | para | y (mete | anade | pon) a) &(@member)
    | (a partir de | desde) ahora`,
  renameGroup: `renombra~ [a] <theGroup> [como | a | por]
    | (nombre (de | a) | <change>) <theGroup>
        (a | por | [y] (ponle | ponerle | llamalo | llamarlo) | [y] que se llame) !(@member)
    | @group … (se (llame* | llama*) | llamarse | se va a llamar | llamalo | llamale
        | ponle de nombre | nombre (a | por) | renombralo (a | como))
    | llama~ a [el] <groupNoun> [de] @group
    | a <theGroup> (ponle | llamale | llamalo) [de nombre]`,
  deleteGroup: `(<delete> | disuelve~ | disolver | deshaz | deshacer | (da | dar) de baja
        | no (necesitamos | necesito | hace falta)) [de el todo | por completo | ya | tambien]
        ([<el>] <groupNoun> [de | <called>] [<el>] @group [y <theGroup>]+ | [<el>] @group $)
    | @group … (eliminalo | borralo | quitalo | disuelvelo | sobra | ya no (hace falta | existe))`,
  joins: `((anad* | agreg* | mete~ | meta~ | <put> | incluy* | incluir* | incorpor* | integr*
        | suma~ | apunta~ | pasa~ | mueve~ | mover | cambia~ | traslada~ | asigna~ | entra | entre
        | une | unen | entran | va | van | quiero) … (a | en | con)
        | (forma* | es | sea | ser) [ahora] parte de
        | (esta | este | estar | trabaja) [ahora | tambien] en | ahora es de) <theGroup>
        [y [a | en] <theGroup>]+
    | ^ [<preamble>]+ _ a <people> (a | en) [<el>] <groupNoun> [de] @group
    | miembro de <theGroup>`,
  leaves: `((<delete> | saca~ | saque~ | echa~ | retira~ | excluye~ | pasa~ !(a (formar | ser))
        | mueve~ | mover | cambia~ | traslada~ | sale | salen | salido | salio | salga | se va
        | fuera | de baja) [!(<groupNoun>) _]+ de | <bareRemoval> | deja | ha dejado | abandona
        | ya no ((forma | es) [parte] de | (esta | trabaja | sigue) en | pertenece a
        | (va | esta | trabaja | anda) con) | deja de (ser | formar) parte de) <theGroup>
        [y [de] <theGroup>]+
    | no <must> (estar | seguir) en <theGroup>
    | ^ [<preamble>]+ _ a <people> de [<el>] <groupNoun> [de] @group`,
};
