- id: african-paradise-flycatcher
  commonName: African Paradise Flycatcher
  scientificName: Terpsiphone viridis
  afrikaansName: Paradysvlieëvanger
  otherNames: [Paradise Flycatcher]
  category: bird
  family: Monarchidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [orange, brown, blue, grey, black]
  habitats: [riverine, camp, woodland, thicket]
  activity: day
  feeding: >-
    Twists through the shade after small flying insects, and plucks others from beneath leaves.
  behaviour: >-
    Both parents sit on an eggcup-sized nest trimmed with lichen, the male with his streamers
    hanging far below.
  habitat: >-
    Riverine forest and shady, tall woodland.
  conservation: >-
    Breeds freely in gardens, though its exposed nests are often robbed.
  fieldNotes: >-
    Bright chestnut above, with a crested blue-black head and a vivid blue bill and eye ring. The
    breeding male's ribbon tail is unlike that of any other woodland bird. Common in leafy camps
    from October to April, with a few overwintering.

- id: chinspot-batis
  commonName: Chinspot Batis
  scientificName: Batis molitor
  afrikaansName: Witliesbosbontrokkie
  otherNames: [Chin-spot Batis, Chinspot Flycatcher]
  category: bird
  family: Platysteiridae
  iucn: LC
  gbifTaxonKey: 5231186
  sizeClass: xs
  colours: [black, white, grey, brown]
  habitats: [woodland, mopane, thicket, camp, riverine]
  activity: day
  similarSpecies: [brubru, black-throated-wattle-eye]
  feeding: >-
    Hovers to pick insects off leaves, or snaps them up in short flights within a tree.
  behaviour: >-
    Whistles a few clear, descending notes that recall "Three blind mice". Pairs whirr their wings
    when agitated.
  habitat: >-
    Thornveld, mopane and mixed woodland.
  conservation: >-
    Common throughout the savanna, and a frequent foster parent of Klaas's Cuckoo.
  fieldNotes: >-
    Tiny, with a grey cap, a black mask and yellow eyes. The male has a black breast band; the
    female's is chestnut, with a matching spot on the throat. Brubru has no band. Found all year in
    almost any bird party.

- id: black-throated-wattle-eye
  commonName: Black-throated Wattle-eye
  scientificName: Platysteira peltata
  afrikaansName: Beloogbosbontrokkie
  otherNames: [Wattle-eyed Flycatcher]
  category: bird
  family: Platysteiridae
  iucn: LC
  sizeClass: xs
  colours: [black, white, red]
  habitats: [riverine, thicket, camp]
  activity: day
  similarSpecies: [chinspot-batis]
  feeding: >-
    Flicks its wings to startle moths and flies out of foliage, then seizes them with an audible
    snap.
  behaviour: >-
    Pairs move quietly through the lower canopy, now and then giving a scratchy, rhythmic song.
  habitat: >-
    Dense riverine forest with creepers, often overhanging water.
  conservation: >-
    Scarce in South Africa, where coastal and riverside clearing has removed much of its habitat.
  fieldNotes: >-
    Black above and white below, with a bright red wattle over each eye and none of a batis's white
    wing stripe. Females have a full black bib, males a thin band. Search along the Luvuvhu at
    Pafuri, in any month.

- id: spotted-flycatcher
  commonName: Spotted Flycatcher
  scientificName: Muscicapa striata
  afrikaansName: Europese vlieëvanger
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: xs
  colours: [grey, brown, white]
  habitats: [woodland, mopane, riverine, camp]
  activity: day
  similarSpecies: [african-dusky-flycatcher, pale-flycatcher, ashy-flycatcher]
  feeding: >-
    Loops out from a low branch to catch a passing insect, often returning to the same twig.
  behaviour: >-
    Solitary and quiet, it flicks its wings on landing. Individuals come back from Eurasia to the
    same few trees each year.
  habitat: >-
    Open woodland with bare perches under the canopy.
  conservation: >-
    Has declined severely in Britain and parts of northern Europe, for reasons not fully understood.
  fieldNotes: >-
    Slim, upright and grey-brown, with streaks on the crown and breast rather than spots. African
    Dusky Flycatcher is dumpier and plain-crowned. Common throughout the park, including camps, from
    October to April.

- id: african-dusky-flycatcher
  commonName: African Dusky Flycatcher
  scientificName: Muscicapa adusta
  afrikaansName: Donkervlieëvanger
  otherNames: [Dusky Flycatcher]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: xs
  colours: [grey, brown]
  habitats: [riverine, camp]
  activity: day
  similarSpecies: [spotted-flycatcher, ashy-flycatcher]
  feeding: >-
    Makes short sallies for midges and small flies from a twig at the edge of a clearing.
  behaviour: >-
    Tame but inconspicuous, with only a thin, high squeak for a call. Some move down from the
    escarpment in the cold months. A favourite perch may be used day after day.
  habitat: >-
    Shady glades in evergreen riverine forest.
  conservation: >-
    Secure in upland forests and gardens, with the Lowveld at the margin of its range.
  fieldNotes: >-
    Small, round-headed and dull, with smudgy grey-brown underparts. Spotted Flycatcher is
    longer-winged, with a streaked forehead. Uncommon, and most likely in winter along the Sabie and
    Crocodile rivers.

- id: ashy-flycatcher
  commonName: Ashy Flycatcher
  scientificName: Fraseria caerulescens
  afrikaansName: Blougrysvlieëvanger
  otherNames: [Blue-grey Flycatcher]
  scientificSynonyms: [Muscicapa caerulescens]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: xs
  colours: [grey, blue, white]
  habitats: [riverine, woodland, camp, thicket]
  activity: day
  similarSpecies: [grey-tit-flycatcher, spotted-flycatcher, african-dusky-flycatcher]
  feeding: >-
    Darts from the middle storey for flying insects, and also hovers to take them from leaves.
  behaviour: >-
    Changes perch often, sitting upright between flights. Pairs start the day with a short, chippy,
    descending song. They tuck their nest into a shallow tree cavity or behind loose bark.
  habitat: >-
    Riverine trees and dense, moist woodland.
  conservation: >-
    Remains fairly common wherever a continuous strip of trees lines the water.
  fieldNotes: >-
    Smooth blue-grey, paler below, with a broken white eye ring and a short pale line above the
    bill. The plain grey tail separates it from Grey Tit-Flycatcher. Resident in shady camps such as
    Skukuza, Letaba and Punda Maria.

- id: grey-tit-flycatcher
  commonName: Grey Tit-Flycatcher
  scientificName: Fraseria plumbea
  afrikaansName: Waaierstertvlieëvanger
  otherNames: [Fan-tailed Flycatcher, Lead-coloured Flycatcher]
  scientificSynonyms: [Myioparus plumbeus]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: xs
  colours: [grey, white, black]
  habitats: [woodland, riverine, thicket]
  activity: day
  similarSpecies: [ashy-flycatcher]
  feeding: >-
    Forages through leaves like a warbler, flushing insects with movements of its tail.
  behaviour: >-
    Holds its body level while constantly raising and fanning the tail. The call is a sad, quavering
    whistle of two or three notes. It is often found among batises and crombecs in a mixed party.
  habitat: >-
    Riverine bush and well-developed mixed woodland.
  conservation: >-
    Nests in old barbet and woodpecker holes, so it needs dead wood left standing.
  fieldNotes: >-
    Lead grey, with a black tail whose white outer feathers are obvious when spread; Ashy Flycatcher
    has none. An uncommon but widespread resident, most easily located by voice along the rivers in
    spring.

- id: pale-flycatcher
  commonName: Pale Flycatcher
  scientificName: Agricola pallidus
  afrikaansName: Muiskleurvlieëvanger
  otherNames: [Pallid Flycatcher, Mouse-coloured Flycatcher]
  scientificSynonyms: [Bradornis pallidus, Melaenornis pallidus]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, tan, grey]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [spotted-flycatcher]
  feeding: >-
    Drops to the ground from a low outer branch for ants, beetles and caterpillars, seldom chasing
    prey in the air.
  behaviour: >-
    Pairs or small families sit quietly for long periods and call very little. The nest is a thin
    bowl of rootlets, and earlier young sometimes help to feed the chicks.
  habitat: >-
    Broad-leaved woodland with an open, grassy floor.
  conservation: >-
    Widespread in Africa, but affected locally when woodland is cut for charcoal.
  fieldNotes: >-
    Plain mouse-brown above and only slightly paler below, with no streaks at all, unlike the
    smaller Spotted Flycatcher. Resident in modest numbers in the clusterleaf and bushwillow country
    around Pretoriuskop and Punda Maria.

- id: southern-black-flycatcher
  commonName: Southern Black Flycatcher
  scientificName: Melaenornis pammelaina
  afrikaansName: Swartvlieëvanger
  otherNames: [Black Flycatcher]
  category: bird
  family: Muscicapidae
  iucn: LC
  sizeClass: s
  colours: [black]
  habitats: [woodland, riverine, camp, mopane]
  activity: day
  similarSpecies: [fork-tailed-drongo, black-cuckooshrike]
  feeding: >-
    Watches from a low limb and pounces on termites, beetles and spiders on the ground.
  behaviour: >-
    Often feeds near drongos, but is far gentler in manner, with a thin, sweet song. It nests in
    hollows in stumps.
  habitat: >-
    Open woodland with shade and patches of bare soil.
  conservation: >-
    Adapts to gardens and plantation edges, and is drawn to recently burnt ground.
  fieldNotes: >-
    Glossy black, with dark brown eyes, a slender bill and a nearly square tail. Fork-tailed Drongo
    has red eyes and a fishtail. A common and widespread resident, regular in the grounds of
    Pretoriuskop and Berg-en-Dal.
