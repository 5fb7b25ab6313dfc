- id: willow-warbler
  commonName: Willow Warbler
  scientificName: Phylloscopus trochilus
  afrikaansName: Hofsanger
  category: bird
  family: Phylloscopidae
  iucn: LC
  sizeClass: xs
  colours: [green, yellow, brown]
  habitats: [woodland, riverine, thicket, camp, mopane]
  activity: day
  similarSpecies: [icterine-warbler]
  feeding: >-
    Flits through foliage picking off tiny insects, and hovers briefly at the tips of twigs.
  behaviour: >-
    Weighing about as much as a coin, it flies here from northern Europe and Siberia. Its sweet,
    falling song is often heard before it leaves.
  habitat: >-
    Any leafy woodland, particularly thorn trees.
  conservation: >-
    Still one of the most numerous migrants to Africa, but decreasing in the south of its breeding
    range.
  fieldNotes: >-
    Small and olive or greyish, with a pale eyebrow, a thin bill and usually brownish legs. Icterine
    Warbler is larger, with a longer orange-sided bill. Common throughout from October to April.

- id: icterine-warbler
  commonName: Icterine Warbler
  scientificName: Hippolais icterina
  afrikaansName: Spotsanger
  category: bird
  family: Acrocephalidae
  iucn: LC
  sizeClass: xs
  colours: [yellow, green, grey]
  habitats: [woodland, thicket]
  activity: day
  similarSpecies: [willow-warbler, olive-tree-warbler]
  feeding: >-
    Snatches insects from the canopy with rather clumsy lunges, and tugs off a few berries.
  behaviour: >-
    Defends a small patch of trees with a fast, scratchy song full of imitations and nasal squeaks.
  habitat: >-
    Open woodland with well-grown thorn trees.
  conservation: >-
    Has withdrawn from the western edge of its European range, though it remains plentiful further
    east.
  fieldNotes: >-
    Pale yellow below, with a peaked crown, a plain face, a pale wing panel and blue-grey legs.
    Willow Warbler is daintier, with a dark line through the eye. Listen in umbrella thorns between
    November and April.

- id: olive-tree-warbler
  commonName: Olive-tree Warbler
  scientificName: Hippolais olivetorum
  afrikaansName: Olyfboomsanger
  category: bird
  family: Acrocephalidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [grey, white, brown]
  habitats: [thicket, woodland]
  activity: day
  similarSpecies: [icterine-warbler]
  feeding: >-
    Moves deliberately through the middle of thorn bushes, gleaning insects and spiders.
  behaviour: >-
    Stays deep in cover, betrayed only by a low, grating, churning song. It may return to the same
    clump each summer.
  habitat: >-
    Dense stands of thorn scrub in dry savanna.
  conservation: >-
    Breeds only around the eastern Mediterranean, in old olive groves and open oak woods.
  fieldNotes: >-
    A large grey warbler with a long, dagger-like bill, a whitish wing panel and thick grey legs. It
    lacks the yellow tones of Icterine Warbler. A scarce and overlooked summer visitor; try thorn
    trees near Crocodile Bridge and at Pafuri.

- id: long-billed-crombec
  commonName: Long-billed Crombec
  scientificName: Sylvietta rufescens
  afrikaansName: Bosveldstompstert
  otherNames: [Cape Crombec, Crombec]
  category: bird
  family: Macrosphenidae
  iucn: LC
  sizeClass: xs
  colours: [tan, grey, brown, orange]
  habitats: [woodland, thicket, mopane, camp]
  activity: day
  similarSpecies: [grey-penduline-tit, burnt-necked-eremomela]
  feeding: >-
    Probes bark and twigs for small insects and their eggs, working up one bush before flying to the
    base of the next.
  behaviour: >-
    A regular member of mixed feeding parties. Its nest is a hanging purse of fibres and cobweb.
  habitat: >-
    Dry woodland and scrub of all kinds.
  conservation: >-
    Common and independent of water, with no significant threats known.
  fieldNotes: >-
    Appears to have no tail at all. It is grey above and cinnamon-buff below, with a longer, more
    curved bill than the penduline tit's. Resident throughout, and often at eye level in camp
    shrubs.

- id: grey-penduline-tit
  commonName: Grey Penduline Tit
  scientificName: Anthoscopus caroli
  afrikaansName: Gryskapokvoël
  otherNames: [African Penduline Tit]
  category: bird
  family: Remizidae
  iucn: LC
  sizeClass: xs
  colours: [grey, tan, white]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [long-billed-crombec, burnt-necked-eremomela]
  feeding: >-
    Hangs from buds and flowers at the top of trees to extract minute insects.
  behaviour: >-
    Felts plant down into a soft, hanging bag with a false entrance; the real opening is a hidden
    slit, pinched shut after each visit.
  habitat: >-
    Broad-leaved woodland, especially bushwillow.
  conservation: >-
    Declines where woodland is cut, and its tiny size means that it is under-recorded.
  fieldNotes: >-
    One of Africa's smallest birds, grey above with a buff forehead and belly and a short, sharp,
    conical bill. The crombec is long-billed and tailless. Uncommon; listen for squeaky parties near
    Pretoriuskop and Punda Maria in any month.

- id: southern-black-tit
  commonName: Southern Black Tit
  scientificName: Melaniparus niger
  afrikaansName: Gewone Swartmees
  otherNames: [Black Tit]
  scientificSynonyms: [Parus niger]
  category: bird
  family: Paridae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [black, white, grey]
  habitats: [woodland, mopane, riverine, camp, thicket]
  activity: day
  similarSpecies: [southern-black-flycatcher, arnots-chat]
  feeding: >-
    Hammers open pods, galls and thorns for the larvae inside, holding them down with a foot.
  behaviour: >-
    Family groups lead mixed bird parties with harsh, buzzing calls. A female disturbed in her nest
    hole hisses like a snake. Grown sons often stay on to help feed the next brood.
  habitat: >-
    Broad-leaved and mopane woodland.
  conservation: >-
    Relies on natural cavities, which become scarce where firewood is heavily collected.
  fieldNotes: >-
    Black with bold white shoulders and wing edges, and a stubby bill; females are greyer below.
    Southern Black Flycatcher has no white and sits still. A busy, common resident in all wooded
    parts of the park.

- id: cape-white-eye
  commonName: Cape White-eye
  scientificName: Zosterops virens
  afrikaansName: Kaapse glasogie
  otherNames: [White-eye]
  scientificSynonyms: [Zosterops capensis, Zosterops pallidus virens]
  category: bird
  family: Zosteropidae
  iucn: LC
  sizeClass: xs
  colours: [green, yellow, white]
  habitats: [riverine, camp, thicket]
  activity: day
  similarSpecies: [yellow-breasted-apalis, willow-warbler]
  feeding: >-
    Gleans aphids from leaves, pecks at soft fruit and sips nectar with a brush-tipped tongue.
  behaviour: >-
    Small flocks stream from tree to tree with constant soft calls, bathe eagerly and huddle to
    preen each other. The nest is a delicate cup slung between twigs near the end of a branch.
  habitat: >-
    Evergreen riverine growth and leafy camp gardens.
  conservation: >-
    Confined to southern Africa, where it is one of the commonest garden birds.
  fieldNotes: >-
    A tiny yellow-green bird with a conspicuous ring of white feathers round the eye, which no
    warbler or apalis has. Southern Yellow White-eye is clearer yellow below and on the forehead.
    Local in Kruger, mainly in the wetter south-west around Pretoriuskop, Berg-en-Dal and Skukuza.
