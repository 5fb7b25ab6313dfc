- id: kurrichane-thrush
  commonName: Kurrichane Thrush
  scientificName: Turdus libonyana
  afrikaansName: Rooibeklyster
  scientificSynonyms: [Turdus libonyanus]
  category: bird
  family: Turdidae
  iucn: LC
  sizeClass: s
  colours: [grey, orange, brown, white]
  habitats: [woodland, camp, riverine]
  activity: day
  similarSpecies: [groundscraper-thrush]
  feeding: >-
    Runs, stops and listens, then digs out worms and grubs or flicks through leaves; it also eats
    fallen fruit.
  behaviour: >-
    Sings short, mellow phrases at dawn and dusk, and plasters its nest into a tree fork with mud.
    Around camps it often works scraps of paper or plastic into the cup.
  habitat: >-
    Broad-leaved woodland and shaded lawns.
  conservation: >-
    Has become a garden bird in bushveld towns, and is not threatened.
  fieldNotes: >-
    Grey-brown with orange flanks, a bright orange bill and bold black stripes beside the throat.
    The breast is unspotted, unlike Groundscraper Thrush's. Tame and present all year in Skukuza,
    Pretoriuskop and Letaba.

- id: groundscraper-thrush
  commonName: Groundscraper Thrush
  scientificName: Turdus litsitsirupa
  afrikaansName: Gevlekte Lyster
  scientificSynonyms: [Psophocichla litsitsirupa, Psophocichla litsipsirupa, Turdus litsipsirupa]
  category: bird
  family: Turdidae
  iucn: LC
  sizeClass: s
  colours: [grey, white, black, brown]
  habitats: [woodland, camp, grassland, mopane]
  activity: day
  similarSpecies: [dusky-lark, kurrichane-thrush]
  feeding: >-
    Sprints across short turf after insects, and scratches among litter for larvae.
  behaviour: >-
    Stands very erect and flicks one wing at a time, as if saluting. Its scientific name copies the
    Setswana rendering of its call.
  habitat: >-
    Open woodland with closely grazed or bare ground.
  conservation: >-
    Benefits from mowing and grazing, and often nests near drongos for protection.
  fieldNotes: >-
    Short-tailed and grey above, with heavy black teardrops on white underparts and strong black
    face marks. Dusky Lark is much darker on the back. A widespread resident, best looked for on
    camp lawns and fresh burns.

- id: white-browed-robin-chat
  commonName: White-browed Robin-Chat
  scientificName: Cossypha heuglini
  afrikaansName: Heuglinjanfrederik
  otherNames: [Heuglin's Robin]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  colours: [orange, grey, black, white, brown]
  habitats: [riverine, thicket, camp, woodland]
  activity: day
  similarSpecies: [red-capped-robin-chat, white-throated-robin-chat]
  feeding: >-
    Whisks leaves aside for ants, beetles and caterpillars, venturing into the open at twilight.
  behaviour: >-
    One of Africa's finest singers, it repeats each phrase louder and faster until it reaches a
    ringing climax. The female adds a high, thin accompaniment, and both may imitate other birds.
  habitat: >-
    Evergreen thickets along rivers, and camp shrubberies.
  conservation: >-
    Watered gardens have given it extra habitat in otherwise dry country.
  fieldNotes: >-
    Bright orange below, with a black head cut by a long white eyebrow. Red-capped Robin-Chat has a
    plain orange face. Resident and confiding at Skukuza, Lower Sabie and Letaba, where it leads the
    dawn chorus.

- id: red-capped-robin-chat
  commonName: Red-capped Robin-chat
  scientificName: Cossypha natalensis
  afrikaansName: Nataljanfrederik
  otherNames: [Natal Robin]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [orange, blue, grey, brown]
  habitats: [riverine, thicket, camp]
  activity: day
  similarSpecies: [white-browed-robin-chat]
  feeding: >-
    Feeds on the dim forest floor, mainly at dusk, taking insects, centipedes and berries.
  behaviour: >-
    A superb mimic that copies eagles, cuckoos and human whistling. Its contact call is an endlessly
    repeated, seesawing pair of notes.
  habitat: >-
    The undergrowth of riverine forest.
  conservation: >-
    Depends on closed evergreen cover, which is limited to narrow ribbons in the park.
  fieldNotes: >-
    The whole face and underparts are orange, with a beady black eye and slate-blue wings; there is
    no white eyebrow. Shy, but locally common along the Sabie near Skukuza and at Pafuri, singing
    most in early summer.

- id: white-throated-robin-chat
  commonName: White-throated Robin-Chat
  scientificName: Dessonornis humeralis
  afrikaansName: Witkeeljanfrederik
  otherNames: [White-throated Robin]
  scientificSynonyms: [Cossypha humeralis]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [black, white, orange, grey]
  habitats: [thicket, woodland, riverine, camp]
  activity: day
  similarSpecies: [white-browed-robin-chat, southern-boubou]
  feeding: >-
    Hops beneath bushes for beetles, termites and spiders, adding small fruits in season.
  behaviour: >-
    Pairs keep to one thicket year-round, nesting on the ground and working imitations of other
    birds into their song.
  habitat: >-
    Dry thorn thickets, gullies and overgrown termite mounds.
  conservation: >-
    Found only in southern Africa, and vulnerable locally to firewood cutting and browsing goats.
  fieldNotes: >-
    Has a white throat and breast, a black face, a white wing stripe and an orange rump and tail.
    The similar boubou has an all-black tail. An uncommon and retiring resident; try Berg-en-Dal and
    Punda Maria at dawn.

- id: white-browed-scrub-robin
  commonName: White-browed Scrub Robin
  scientificName: Cercotrichas leucophrys
  afrikaansName: Gestreepte Wipstert
  otherNames: [White-browed Robin, Red-backed Scrub Robin]
  scientificSynonyms: [Erythropygia leucophrys]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, white, tan, orange]
  habitats: [woodland, thicket, mopane]
  activity: day
  similarSpecies: [bearded-scrub-robin]
  feeding: >-
    Breaks open termite galleries and sweeps litter aside for ants and beetles.
  behaviour: >-
    Sings loud, repeated phrases from inside a bush, even in the heat, and keeps jerking its tail up
    and fanning it.
  habitat: >-
    Thorn scrub and woodland with long grass under the bushes.
  conservation: >-
    Very common, and one of the winners from bush encroachment.
  fieldNotes: >-
    Brown, with a streaked breast, white wing bars, a rufous rump and a white-tipped tail. Bearded
    Scrub Robin is unstreaked below. Heard on nearly every drive throughout the year, and seen best
    when it sings in the open at sunrise.

- id: bearded-scrub-robin
  commonName: Bearded Scrub Robin
  scientificName: Cercotrichas quadrivirgata
  afrikaansName: Baardwipstert
  otherNames: [Eastern Bearded Robin, Bearded Robin, Eastern Bearded Scrub Robin]
  scientificSynonyms: [Tychaedon quadrivirgata, Erythropygia quadrivirgata]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, orange, white]
  habitats: [thicket, riverine, camp]
  activity: day
  similarSpecies: [white-browed-scrub-robin]
  feeding: >-
    Forages on shaded ground for ants, termites and beetles, tossing leaves with its bill.
  behaviour: >-
    Stays low and out of sight, but has a beautiful, leisurely song of clear whistles, with some
    mimicry.
  habitat: >-
    Sandveld thickets and the drier parts of riverine forest.
  conservation: >-
    Its South African range is small and follows the remaining lowland thickets.
  fieldNotes: >-
    The face is sharply striped in black and white, above a plain apricot breast. It lacks the
    streaks and double wing bars of White-browed Scrub Robin. A local resident; try Punda Maria,
    Pafuri, Skukuza, Lower Sabie and Berg-en-Dal.

- id: arnots-chat
  commonName: Arnot's Chat
  scientificName: Myrmecocichla arnotti
  afrikaansName: Bontpiek
  otherNames: [Arnott's Chat, White-headed Black Chat]
  scientificSynonyms: [Thamnolaea arnoti, Myrmecocichla arnoti, Pentholaea arnotti]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [black, white]
  habitats: [mopane]
  activity: day
  similarSpecies: [southern-black-tit, mocking-cliff-chat]
  feeding: >-
    Takes ants, beetles and spiders from tree trunks and the bare ground between them.
  behaviour: >-
    Lives in small family groups that flit low from bole to bole, and nests in a natural tree hole.
    The song is a lively mix of whistles, squeaks and borrowed phrases.
  habitat: >-
    Tall, mature mopane with an open understorey.
  conservation: >-
    Has a very small South African range, and loses its habitat where tall mopane is reduced to
    scrub.
  fieldNotes: >-
    Black with a white shoulder; males have a white cap and females a white throat, unlike Southern
    Black Tit. Very local, and resident in the high mopane woodland around Punda Maria.

- id: familiar-chat
  commonName: Familiar Chat
  scientificName: Oenanthe familiaris
  afrikaansName: Gewone Spekvreter
  otherNames: [Red-tailed Chat]
  scientificSynonyms: [Cercomela familiaris]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, orange]
  habitats: [rocky, woodland, camp]
  activity: day
  similarSpecies: [pale-flycatcher, mocking-cliff-chat]
  feeding: >-
    Hops down from a rock or stump to seize insects, and takes scraps around dwellings.
  behaviour: >-
    Flicks its wings every time it lands. The Afrikaans name, meaning fat-eater, recalls its habit
    of stealing grease from wagon axles. It lays a foundation of small stones and earth before
    building its nest.
  habitat: >-
    Rocky hills, eroded gullies and stony woodland.
  conservation: >-
    Lives comfortably around farmyards, nesting in walls and outbuildings.
  fieldNotes: >-
    Plain grey-brown until it flies and reveals an orange rump and outer tail with a dark centre,
    which flycatchers lack. Uncommon but found through much of the park; look on koppies and around
    buildings.

- id: mocking-cliff-chat
  commonName: Mocking Cliff Chat
  scientificName: Thamnolaea cinnamomeiventris
  afrikaansName: Dassievoël
  otherNames: [Mocking Chat]
  scientificSynonyms: [Myrmecocichla cinnamomeiventris]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  colours: [black, orange, brown, white, grey]
  habitats: [rocky, camp]
  activity: day
  similarSpecies: [familiar-chat, white-throated-robin-chat]
  feeding: >-
    Eats insects from rock faces, along with wild figs and aloe nectar.
  behaviour: >-
    Bounds over boulders, slowly lifting its tail, and sings a rapid stream of imitations. It
    usually takes over a striped swallow's nest.
  habitat: >-
    Wooded koppies, cliffs and boulder-filled ravines.
  conservation: >-
    Its rocky home is of little use for farming, and so is rarely disturbed.
  fieldNotes: >-
    The male is glossy black with a chestnut belly and a white shoulder; the female is slate and
    dull chestnut. Robin-chats have pale or orange throats. Resident around Olifants and Mopani
    camps and on granite outcrops in the south.

- id: african-stonechat
  commonName: African Stonechat
  scientificName: Saxicola torquatus
  afrikaansName: Gewone Bontrokkie
  otherNames: [Common Stonechat, Stonechat]
  scientificSynonyms: [Saxicola torquata]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: xs
  colours: [black, white, brown, orange]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [chinspot-batis]
  feeding: >-
    Drops from the tip of a tall stem to take insects from the ground.
  behaviour: >-
    Pairs perch prominently, twitching their wings and tails and scolding with a note like two
    stones knocked together.
  habitat: >-
    Rank grassland, vleis and reedy river margins.
  conservation: >-
    Common in the uplands, though it loses nests to untimely grass fires.
  fieldNotes: >-
    The male has a black head, white neck patches, a white rump and a chestnut breast. Females are
    streaky brown with a white wing patch. Mostly a winter visitor from higher ground, seen in open
    grass in the south and east.
