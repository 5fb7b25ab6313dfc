- id: dark-capped-bulbul
  commonName: Dark-capped Bulbul
  scientificName: Pycnonotus tricolor
  afrikaansName: Swartoogtiptol
  otherNames: [Black-eyed Bulbul, Common Bulbul, Toppie]
  scientificSynonyms: [Pycnonotus barbatus, Pycnonotus barbatus tricolor]
  category: bird
  family: Pycnonotidae
  iucn: LC
  sizeClass: s
  colours: [brown, black, yellow, white, grey]
  habitats: [camp, riverine, woodland, thicket, mopane, rocky]
  activity: day
  similarSpecies: [terrestrial-brownbul]
  feeding: >-
    Takes berries, nectar and insects, and is quick to investigate an unattended plate.
  behaviour: >-
    Cheerful and noisy from first light. It is often the first bird to scold an owl or snake,
    drawing others to the spot.
  habitat: >-
    Any woodland or thicket with fruiting shrubs.
  conservation: >-
    Among Africa's most successful birds, and assessed globally as part of the Common Bulbul.
  fieldNotes: >-
    Grey-brown, with a slightly crested blackish head and a bright yellow patch under the tail that
    no greenbul or brownbul has. Abundant at every camp and picnic site, at all times of the year.

- id: sombre-greenbul
  commonName: Sombre Greenbul
  scientificName: Andropadus importunus
  afrikaansName: Gewone Willie
  otherNames: [Sombre Bulbul]
  category: bird
  family: Pycnonotidae
  iucn: LC
  sizeClass: s
  colours: [green, grey, brown, yellow]
  habitats: [thicket, riverine, camp]
  activity: day
  similarSpecies: [yellow-bellied-greenbul, terrestrial-brownbul]
  feeding: >-
    Plucks small fruits and buds within dense foliage, along with some insects.
  behaviour: >-
    Shouts a piercing "Willie!", followed by a jumbled phrase and a plaintive fading note, and keeps
    it up through the midday heat. Singing males sometimes climb to an exposed twig, which is the
    best chance of a clear view.
  habitat: >-
    Evergreen thickets and riverine bush.
  conservation: >-
    Common along the eastern side of Africa, and tolerant of regrowth after clearing.
  fieldNotes: >-
    Plain olive green with a staring white eye. Yellow-bellied Greenbul is brighter below, with a
    reddish eye. Heard far more than seen, all year, along the Sabie and Crocodile rivers and at
    Pafuri.

- id: yellow-bellied-greenbul
  commonName: Yellow-bellied Greenbul
  scientificName: Chlorocichla flaviventris
  afrikaansName: Geelborswillie
  otherNames: [Yellow-bellied Bulbul]
  category: bird
  family: Pycnonotidae
  iucn: LC
  sizeClass: s
  colours: [yellow, green, brown]
  habitats: [riverine, thicket, camp]
  activity: day
  similarSpecies: [sombre-greenbul, terrestrial-brownbul]
  feeding: >-
    Eats fruit and insects, clinging to trunks like a woodpecker, and sometimes picks parasites from
    antelope.
  behaviour: >-
    Pairs and small parties keep up a slow, nasal, complaining chatter, raising their crown feathers
    when agitated.
  habitat: >-
    Riverine forest and thick bush on rocky slopes.
  conservation: >-
    Locally common, provided that the shrub layer under tall trees is not destroyed.
  fieldNotes: >-
    Olive-brown above and sulphur yellow below, with a white crescent above a dark red eye. Sombre
    Greenbul is duller and white-eyed. Resident, and most easily found at Punda Maria and Pafuri,
    with fewer along southern rivers.

- id: terrestrial-brownbul
  commonName: Terrestrial Brownbul
  scientificName: Phyllastrephus terrestris
  afrikaansName: Boskrapper
  otherNames: [Terrestrial Bulbul]
  category: bird
  family: Pycnonotidae
  iucn: LC
  sizeClass: s
  colours: [brown, white]
  habitats: [thicket, riverine, camp]
  activity: day
  similarSpecies: [sombre-greenbul, arrow-marked-babbler]
  feeding: >-
    Scratches and tosses dead leaves to uncover insects, snails and fallen seeds.
  behaviour: >-
    Parties of about half a dozen move through the gloom with a low, grumbling chatter, rarely
    rising far above the ground. They gather round a snake or mongoose and scold it until it moves
    on.
  habitat: >-
    The floor of dense thickets and riverine forest.
  conservation: >-
    Requires deep leaf litter, which fire and trampling by livestock destroy.
  fieldNotes: >-
    Plain earth brown with a contrasting white throat and a reddish-brown eye. Babblers are larger
    and streaked, and greenbuls are olive. Listen for rustling under bushes at Pafuri, Punda Maria
    and Skukuza in any season.

- id: eastern-nicator
  commonName: Eastern Nicator
  scientificName: Nicator gularis
  afrikaansName: Geelvleknikator
  otherNames: [Yellow-spotted Nicator]
  category: bird
  family: Nicatoridae
  iucn: LC
  sizeClass: s
  colours: [green, yellow, grey]
  habitats: [thicket, riverine]
  activity: day
  similarSpecies: [sombre-greenbul, grey-headed-bushshrike]
  feeding: >-
    Hunts caterpillars, beetles and other insects among branches, sometimes dropping on those
    disturbed by passing animals.
  behaviour: >-
    A great skulker, it delivers an explosive, bubbling song from a concealed perch and is nearly
    undetectable when silent.
  habitat: >-
    Dense sandveld thicket and tangled riverine growth.
  conservation: >-
    Has a restricted South African range, tied to lowland thickets that are often cleared.
  fieldNotes: >-
    Olive above and greyish below, with a heavy, shrike-like bill and bold yellow spots on the wings
    that no greenbul shows. An uncommon resident; listen on early summer mornings around Punda Maria
    and Pafuri, and locally in the south.

- id: arrow-marked-babbler
  commonName: Arrow-marked Babbler
  scientificName: Turdoides jardineii
  afrikaansName: Pylvlekkatlagter
  category: bird
  family: Leiothrichidae
  iucn: LC
  gbifTaxonKey: 2493313
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, white]
  habitats: [woodland, thicket, riverine, camp, mopane, grassland]
  activity: day
  similarSpecies: [terrestrial-brownbul]
  feeding: >-
    Hops over the ground turning leaves for termites, other insects and the odd small lizard.
  behaviour: >-
    Gangs break into a raucous, swelling chatter, preen one another and share nest duties.
    Levaillant's Cuckoo often tricks them into raising its chick.
  habitat: >-
    Thickets and long grass within woodland.
  conservation: >-
    Holds its own in farmland and gardens where patches of dense cover are kept.
  fieldNotes: >-
    Grey-brown, with small white arrowheads on the throat and breast, and orange eyes rimmed with
    red. The brownbul is unmarked; wood hoopoes sound similar but more musical. Common in camps and
    along rivers all year.
