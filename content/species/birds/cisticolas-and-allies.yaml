- id: rattling-cisticola
  commonName: Rattling Cisticola
  scientificName: Cisticola chiniana
  afrikaansName: Bosveldtinktinkie
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, grey, white]
  habitats: [woodland, grassland, mopane, thicket]
  activity: day
  similarSpecies: [croaking-cisticola, neddicky, tawny-flanked-prinia]
  feeding: >-
    Hunts small insects low in grass and thorn scrub.
  behaviour: >-
    Sings from the top of a bush, two to four sharp notes followed by a rattle, and scolds every
    passer-by with a harsh chee-chee.
  habitat: >-
    Grassy savanna with plenty of shrubs.
  conservation: >-
    Among the most abundant bushveld birds, and favoured by the spread of thorn scrub.
  fieldNotes: >-
    Has a streaked grey-brown back and a dull rufous crown and tail, but is best known by voice.
    Neddicky is smaller and plain-backed. This is the usual small brown bird on roadside bushes
    everywhere, noisiest in summer.

- id: red-faced-cisticola
  commonName: Red-faced Cisticola
  scientificName: Cisticola erythrops
  afrikaansName: Rooiwangtinktinkie
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, orange]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [rattling-cisticola, tawny-flanked-prinia]
  feeding: >-
    Picks beetles, ants and caterpillars from deep within waterside growth.
  behaviour: >-
    Its piercing, swelling series of notes is astonishingly loud for its size. The nest is stitched
    between broad living leaves. The female often joins in with chattering notes while her mate
    sings.
  habitat: >-
    Reeds, sedges and rank weeds along rivers.
  conservation: >-
    Recolonises quickly after floods, as long as bankside vegetation is allowed to regrow.
  fieldNotes: >-
    Plain olive-brown on the back, unlike the streaked Rattling Cisticola, with a rusty wash on the
    face that is strongest in winter. Resident along the perennial rivers; switch off the engine on
    a Sabie causeway and listen.

- id: zitting-cisticola
  commonName: Zitting Cisticola
  scientificName: Cisticola juncidis
  afrikaansName: Landeryklopkloppie
  otherNames: [Fan-tailed Cisticola, Fan-tailed Warbler]
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [rattling-cisticola, croaking-cisticola]
  feeding: >-
    Finds small grasshoppers, bugs and spiders at the base of grass stems.
  behaviour: >-
    The male bounces through the air above his territory, uttering one zit with each bound, and sews
    living grass into a bottle-shaped nest. A female that accepts it adds a lining of plant down.
  habitat: >-
    Open, preferably damp grassland.
  conservation: >-
    Ranges from Europe to Australia, and rebounds rapidly after drought.
  fieldNotes: >-
    Tiny and boldly streaked, with a short, fanned tail tipped in black and white. Rattling
    Cisticola is larger and keeps to bushes. Common on the eastern plains in wet summers, but almost
    invisible once it stops displaying.

- id: croaking-cisticola
  commonName: Croaking Cisticola
  scientificName: Cisticola natalensis
  afrikaansName: Groottinktinkie
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [rattling-cisticola, zitting-cisticola]
  feeding: >-
    Tackles grasshoppers, mantises and beetles with a bill unusually heavy for a warbler.
  behaviour: >-
    Breeding males circle a few metres up on jerky wings, making a frog-like croak, and are
    noticeably larger than their mates. In winter they fall silent and stay hidden low in the grass.
  habitat: >-
    Tall, moist grassland with a sprinkling of bushes.
  conservation: >-
    Drops out of areas where the grass is kept short by livestock.
  fieldNotes: >-
    The biggest cisticola, bulky and strongly streaked, with a thick, curved bill and little of
    Rattling Cisticola's rufous on the crown. Local; listen in summer around Pretoriuskop and in the
    grasslands north of Lower Sabie.

- id: neddicky
  commonName: Neddicky
  scientificName: Cisticola fulvicapilla
  afrikaansName: Neddikkie
  otherNames: [Piping Cisticola]
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, tan, orange]
  habitats: [woodland, thicket, mopane, rocky]
  activity: day
  similarSpecies: [rattling-cisticola, tawny-flanked-prinia]
  feeding: >-
    Searches low tangles and fallen branches for termites and other small insects.
  behaviour: >-
    Repeats one thin, monotonous note from a treetop. Its alarm is a fast ticking, like a fingernail
    run along a comb. The nest is a ball of dry grass with a side entrance, set close to the ground.
  habitat: >-
    The grassy understorey of broad-leaved woodland.
  conservation: >-
    Adaptable enough to live at the edges of plantations and in rural gardens.
  fieldNotes: >-
    Very small and plain, with an unstreaked brown back, greyish-buff underparts and a chestnut cap.
    The prinia has a longer tail and a pale eyebrow. Resident, and most numerous in the western
    woodlands from Pretoriuskop northwards.

- id: tawny-flanked-prinia
  commonName: Tawny-flanked Prinia
  scientificName: Prinia subflava
  afrikaansName: Bruinsylangstertjie
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, white]
  habitats: [riverine, thicket, grassland, woodland, camp, water]
  activity: day
  similarSpecies: [neddicky, rattling-cisticola, red-faced-cisticola]
  feeding: >-
    Gleans small insects from weeds, tall grass and low shrubs.
  behaviour: >-
    Family parties wave their long tails about and complain with a wheezy, insistent note. The nest
    is finely woven from strips of green grass. Each female lays eggs with her own pattern of
    blotches and scrawls.
  habitat: >-
    Rank growth along streams, road edges and clearings.
  conservation: >-
    Readily occupies disturbed, weedy ground, so it prospers near people.
  fieldNotes: >-
    Slim, with a long, often cocked tail, a clear pale eyebrow, rusty wing edges and warm buff
    flanks. Cisticolas have weaker eyebrows and broader tails. Common all year, especially by river
    crossings and along camp fences.

- id: yellow-breasted-apalis
  commonName: Yellow-breasted Apalis
  scientificName: Apalis flavida
  afrikaansName: Geelborskleinjantjie
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [yellow, green, grey, white]
  habitats: [riverine, woodland, thicket, camp]
  activity: day
  similarSpecies: [bar-throated-apalis, cape-white-eye]
  feeding: >-
    Inspects leaves and blossoms for caterpillars and other small insects, seldom keeping still.
  behaviour: >-
    Pairs duet, the male giving a dry, galloping chirrup while the female growls in reply. They
    regularly attach themselves to mixed feeding flocks, moving with their tails half raised.
  habitat: >-
    Riverine bush, thorn thickets and well-planted camps.
  conservation: >-
    Widespread in Africa, and able to use regenerating scrub as well as mature trees.
  fieldNotes: >-
    Olive-backed and grey-headed, with red eyes and a yellow breast between a white throat and
    belly. Males usually have a small black chest spot rather than the full collar of Bar-throated
    Apalis. A common resident, easily found at Skukuza.

- id: bar-throated-apalis
  commonName: Bar-throated Apalis
  scientificName: Apalis thoracica
  afrikaansName: Bandkeelkleinjantjie
  category: bird
  family: Cisticolidae
  iucn: LC
  gbifTaxonKey: 2492723
  sizeClass: xs
  colours: [grey, white, black, green]
  habitats: [thicket, rocky, riverine]
  activity: day
  similarSpecies: [yellow-breasted-apalis, chinspot-batis]
  feeding: >-
    Pokes about in dense foliage, bark and litter for caterpillars and spiders.
  behaviour: >-
    Inquisitive pairs stay in the same thicket all year, calling a loud, repeated pilly-pilly-pilly.
    Their domed nest of moss and cobweb is sometimes chosen by Klaas's Cuckoo for its egg.
  habitat: >-
    Evergreen bush in ravines and on wooded hillsides.
  conservation: >-
    Common in cooler uplands, where isolation has produced many differently coloured local forms.
  fieldNotes: >-
    Grey-green above, with a pale eye, white outer tail feathers and a narrow black band across the
    lower throat. Chinspot Batis has a black mask. Marginal in Kruger, and likely only in the hills
    of the extreme south-west.

- id: bleating-camaroptera
  commonName: Bleating Camaroptera
  scientificName: Camaroptera brachyura
  afrikaansName: Kwêkwêvoël
  otherNames:
    [Green-backed Camaroptera, Grey-backed Camaroptera, Bleating Warbler, Bleating Bush Warbler]
  scientificSynonyms: [Camaroptera brevicaudata]
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [green, grey, white, brown]
  habitats: [thicket, riverine, camp]
  activity: day
  similarSpecies: [tawny-flanked-prinia, stierlings-wren-warbler]
  feeding: >-
    Hops through undergrowth close to the ground, picking insects from stems and dead leaves.
  behaviour: >-
    Bleats like a tiny lamb and sings with a sound like stones being tapped together. It sews leaves
    round its nest with spider silk.
  habitat: >-
    Shady thickets and riverine tangles.
  conservation: >-
    Survives in very small patches of cover, including shrubberies between buildings.
  fieldNotes: >-
    A round little warbler with olive-green wings, pale grey underparts and a short tail held
    upright; the back is green or grey. The prinia is browner and long-tailed. Resident in leafy
    camps and along all the larger rivers.

- id: stierlings-wren-warbler
  commonName: Stierling's Wren-Warbler
  scientificName: Calamonastes stierlingi
  afrikaansName: Stierlingsanger
  otherNames: [Stierling's Barred Warbler]
  scientificSynonyms: [Camaroptera stierlingi, Calamonastes undosus stierlingi]
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [brown, white, black]
  habitats: [woodland, thicket, mopane]
  activity: day
  similarSpecies: [bleating-camaroptera]
  feeding: >-
    Walks mouse-like on the ground and through low brush in search of insects.
  behaviour: >-
    Climbs into a tree to repeat a fast, far-carrying, three-part trill, then dives back into cover.
  habitat: >-
    Broad-leaved woodland with patches of thicket and long grass.
  conservation: >-
    Near the southern end of its range here, with plenty of habitat protected in the park.
  fieldNotes: >-
    Warm brown above, and white below with crisp dark bars from throat to vent. Barred Wren-Warbler,
    seldom reported here, is duller below and less sharply marked. Fairly common but elusive; follow
    the song in western bushwillow woodland in early summer.

- id: burnt-necked-eremomela
  commonName: Burnt-necked Eremomela
  scientificName: Eremomela usticollis
  afrikaansName: Bruinkeelbossanger
  otherNames: [Burnt-neck Eremomela]
  category: bird
  family: Cisticolidae
  iucn: LC
  sizeClass: xs
  colours: [grey, tan, yellow, white]
  habitats: [woodland, thicket]
  activity: day
  similarSpecies: [grey-penduline-tit, long-billed-crombec]
  feeding: >-
    Picks tiny insects from the fine leaves and flowers of thorn trees. It often hangs upside down
    to reach into a cluster of buds.
  behaviour: >-
    Little groups hurry through the canopy with high, rapid trills, following each other from crown
    to crown.
  habitat: >-
    Thorn woodland, especially umbrella thorn and knob thorn.
  conservation: >-
    So closely tied to thorn trees that it disappears when they are cleared.
  fieldNotes: >-
    Blue-grey above and creamy buff below, with pale eyes and often a small rusty bar on the throat.
    The penduline tit has dark eyes and a stubbier bill. Resident in the thornveld around Satara,
    Lower Sabie and Crocodile Bridge.
