- id: egyptian-goose
  commonName: Egyptian Goose
  scientificName: Alopochen aegyptiaca
  afrikaansName: Kolgans
  scientificSynonyms: [Alopochen aegyptiacus]
  category: bird
  family: Anatidae
  iucn: LC
  gbifTaxonKey: 2498252
  sizeClass: xl
  colours: [brown, tan, white, orange]
  habitats: [water, riverine, grassland]
  activity: day
  similarSpecies: [spur-winged-goose]
  feeding: >-
    Grazes short grass on the bank and strips seed heads, taking some water plants as well.
  behaviour: >-
    Pairs defend their water furiously, the female honking and the male hissing. Some nest high on a
    Hamerkop's roof, leaving the goslings to jump.
  habitat: >-
    Nearly every river, dam and waterhole with an open shore.
  conservation: >-
    So successful on farms and golf courses that it is widely treated as a pest.
  fieldNotes: >-
    Buff-brown, with a chestnut eye patch, a dark spot on the breast and big white forewings in
    flight. Spur-winged Goose is larger and mostly black. The park's commonest waterfowl, impossible
    to miss in any season.

- id: spur-winged-goose
  commonName: Spur-winged Goose
  scientificName: Plectropterus gambensis
  afrikaansName: Wildemakou
  category: bird
  family: Anatidae
  iucn: LC
  gbifTaxonKey: 5232465
  sizeClass: xl
  colours: [black, white, red, pink, green]
  habitats: [water, grassland, riverine]
  activity: day
  similarSpecies: [knob-billed-duck, egyptian-goose]
  feeding: >-
    Crops grass and digs up the tubers of water plants, feeding mostly in the early morning and
    evening.
  behaviour: >-
    Carries a sharp spur on the bend of each wing for fighting. For so large a bird, its voice is
    only a feeble wheeze.
  habitat: >-
    Big dams, floodplains and rivers bordered by grass.
  conservation: >-
    Hunted on grain farms but still plentiful; it needs safe open water during its flightless moult.
  fieldNotes: >-
    Africa's largest waterfowl is glossy greenish black with a white belly and a bare red face.
    Knob-billed Duck has a speckled head and black bill. Uncommon, and sometimes missing in dry
    years; try the larger dams and rivers after summer rain.

- id: knob-billed-duck
  commonName: Knob-billed Duck
  scientificName: Sarkidiornis melanotos
  afrikaansName: Knobbeleend
  otherNames: [Comb Duck, African Comb Duck]
  category: bird
  family: Anatidae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [white, black, blue, green]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [spur-winged-goose]
  feeding: >-
    Strips seeds from flooded grasses and water lilies, and dabbles for insect larvae.
  behaviour: >-
    Perches freely in dead trees and nests in their hollows. A male may keep several females, and
    ringed birds have travelled north of the equator.
  habitat: >-
    Temporary pans in woodland, and quiet river pools.
  conservation: >-
    Needs old hollow trees close to seasonal water, a combination that is disappearing from
    farmland.
  fieldNotes: >-
    White below and iridescent blue-black above, with a freckled head unlike the red face of
    Spur-winged Goose. The much larger male carries a fleshy disc on his bill. Most arrive with the
    summer rains, from about November, and some stay into winter.

- id: white-faced-whistling-duck
  commonName: White-faced Whistling Duck
  scientificName: Dendrocygna viduata
  afrikaansName: Nonnetjie-eend
  otherNames: [White-faced Duck]
  category: bird
  family: Anatidae
  iucn: LC
  sizeClass: l
  colours: [brown, white, black]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [red-billed-teal]
  feeding: >-
    Dabbles and dives for seeds, tubers and other parts of water plants, doing much of its feeding
    after sunset.
  behaviour: >-
    Flocks stand upright in tight ranks on the bank, mates preening each other, and fly with a clear
    three-note whistle.
  habitat: >-
    Dams and pans with grassy or muddy edges.
  conservation: >-
    Has increased with the building of farm dams, and also occurs naturally in South America.
  fieldNotes: >-
    A long-necked duck with a white face, black nape, chestnut breast and finely barred flanks. Mud
    may stain the face, but Red-billed Teal is always paler and squatter. Widespread, with the
    largest numbers in summer.

- id: red-billed-teal
  commonName: Red-billed Teal
  scientificName: Anas erythrorhyncha
  afrikaansName: Rooibekeend
  otherNames: [Red-billed Duck]
  category: bird
  family: Anatidae
  iucn: LC
  sizeClass: l
  colours: [brown, tan, red, white]
  habitats: [water]
  activity: day
  similarSpecies: [white-faced-whistling-duck, southern-pochard]
  feeding: >-
    Upends in shallow water for grass seeds, pondweed and small aquatic animals.
  behaviour: >-
    Finds newly flooded ground within days of rain and breeds there at once, moving far away when it
    dries.
  habitat: >-
    Shallow pans and dams with submerged and fringing plants.
  conservation: >-
    Among southern Africa's most abundant ducks, with numbers that boom and crash according to
    rainfall.
  fieldNotes: >-
    A scalloped brown duck with a dark cap, pale cheeks and a pinkish-red bill, showing a cream wing
    panel in flight. The female pochard has a grey bill. Irregular in Kruger, chiefly on seasonal
    pans in late summer.

- id: african-black-duck
  commonName: African Black Duck
  scientificName: Anas sparsa
  afrikaansName: Swarteend
  otherNames: [Black Duck]
  category: bird
  family: Anatidae
  iucn: LC
  sizeClass: l
  colours: [black, brown, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [southern-pochard]
  feeding: >-
    Searches under stones in running water for insect larvae and crabs, and eats weed and fallen
    fruit.
  behaviour: >-
    Pairs keep a length of river to themselves throughout the year, hiding beneath overhanging
    branches in the middle of the day.
  habitat: >-
    Flowing, rocky streams and rivers with wooded banks.
  conservation: >-
    Silt, dams and water extraction spoil the clear rapids on which it depends.
  fieldNotes: >-
    Sooty, with bold white spots across the back, a dark bill and orange feet. Southern Pochard is
    unspotted and prefers still water. A scarce resident, best looked for at dawn on the upper Sabie
    and the Crocodile.

- id: southern-pochard
  commonName: Southern Pochard
  scientificName: Netta erythrophthalma
  afrikaansName: Bruineend
  otherNames: [Red-eyed Pochard]
  category: bird
  family: Anatidae
  iucn: LC
  sizeClass: l
  colours: [brown, black]
  habitats: [water]
  activity: day
  similarSpecies: [african-black-duck, red-billed-teal]
  feeding: >-
    Dives for the seeds and leaves of submerged plants, swallowing some snails along the way.
  behaviour: >-
    Rides low on open water and has to patter across the surface to take off. It moves long
    distances between wetlands.
  habitat: >-
    Deep, clear dams and well-filled pans.
  conservation: >-
    Reasonably numerous in Africa, whereas the South American population has almost disappeared.
  fieldNotes: >-
    The drake is dark glossy brown with red eyes and a pale blue-grey bill; the duck has a white
    crescent behind the eye. Both show a white wing stripe. Only a rare visitor to the larger dams,
    usually in wet years.

- id: little-grebe
  commonName: Little Grebe
  scientificName: Tachybaptus ruficollis
  afrikaansName: Kleindobbertjie
  otherNames: [Dabchick]
  category: bird
  family: Podicipedidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, red, black]
  habitats: [water]
  activity: day
  similarSpecies: [red-billed-teal, common-moorhen]
  feeding: >-
    Chases small fish, tadpoles and insects under water, bobbing up some distance from where it
    vanished.
  behaviour: >-
    Pairs trill in a whinnying duet. They cover the eggs with weed when leaving their floating nest,
    and carry the striped chicks on their backs.
  habitat: >-
    Still water, from large dams to freshly filled pans.
  conservation: >-
    Quickly colonises new ponds by flying at night, which keeps it common.
  fieldNotes: >-
    Far smaller than any duck, with a pointed bill and a fluffy, tailless stern. Breeding birds have
    a chestnut neck and a pale spot at the gape. Possible on any quiet dam in any month, but it
    disappears during droughts.

- id: reed-cormorant
  commonName: Reed Cormorant
  scientificName: Microcarbo africanus
  afrikaansName: Rietduiker
  otherNames: [Long-tailed Cormorant]
  scientificSynonyms: [Phalacrocorax africanus]
  category: bird
  family: Phalacrocoracidae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [black, brown, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [african-darter]
  feeding: >-
    Dives in the shallows for small fish and frogs, bringing each to the surface to swallow.
  behaviour: >-
    Usually fishes alone, then stands on a snag with wings held out to dry. It roosts among herons
    and darters.
  habitat: >-
    Rivers, dams and pools with dead trees or reeds for perching.
  conservation: >-
    Widespread on inland waters, though many drown in gill nets elsewhere in Africa.
  fieldNotes: >-
    A small, long-tailed black cormorant with red eyes and a short, hooked yellowish bill. Young
    birds are off-white below. The darter has a much longer neck and a dagger bill. Resident on all
    the permanent rivers.

- id: african-darter
  commonName: African Darter
  scientificName: Anhinga rufa
  afrikaansName: Slanghalsvoël
  otherNames: [Snakebird, Darter]
  scientificSynonyms: [Anhinga melanogaster rufa]
  category: bird
  family: Anhingidae
  iucn: LC
  sizeClass: xl
  colours: [black, brown, white, orange]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [reed-cormorant]
  feeding: >-
    Stalks fish under water and skewers them, then surfaces to toss and catch each one head first.
  behaviour: >-
    Swims with its body submerged and only the thin neck showing. Its plumage soaks through, so long
    spells of sunning follow.
  habitat: >-
    Calm pools and dams with drowned trees.
  conservation: >-
    Its finely serrated bill snags easily in discarded line and fibres, which can starve it.
  fieldNotes: >-
    Larger and more slender than Reed Cormorant, with a kinked neck and a straight, pointed bill.
    Males have a rufous throat edged by a white stripe. Seen all year, and particularly well from
    the hide at Lake Panic.

- id: great-white-pelican
  commonName: Great White Pelican
  scientificName: Pelecanus onocrotalus
  afrikaansName: Witpelikaan
  otherNames: [Eastern White Pelican, White Pelican]
  category: bird
  family: Pelecanidae
  iucn: LC
  gbifTaxonKey: 2480350
  sizeClass: xl
  colours: [white, black, yellow, pink]
  habitats: [water]
  activity: day
  similarSpecies: [pink-backed-pelican]
  feeding: >-
    Groups swim in a horseshoe to herd fish into the shallows, then dip their pouches all together.
  behaviour: >-
    Despite its great weight it soars easily, travelling far between waters in orderly lines. It
    nests on the ground.
  habitat: >-
    Large, open dams, lakes and floodplains.
  conservation: >-
    Breeds at just a handful of sites in southern Africa, where disturbance can ruin a whole season.
  fieldNotes: >-
    Huge and white, with a yellow pouch and black flight feathers that contrast sharply overhead.
    Pink-backed Pelican is smaller and greyer. A rare wanderer to the park, most likely on big
    northern dams or the Limpopo floodplain.

- id: pink-backed-pelican
  commonName: Pink-backed Pelican
  scientificName: Pelecanus rufescens
  afrikaansName: Kleinpelikaan
  category: bird
  family: Pelecanidae
  iucn: LC
  sizeClass: xl
  colours: [grey, white, pink]
  habitats: [water]
  activity: day
  similarSpecies: [great-white-pelican]
  feeding: >-
    Fishes mostly alone, drifting quietly near cover before shooting its bill forward to scoop up
    the prey.
  behaviour: >-
    Roosts and nests in the tops of trees, returning to the same ones year after year until they
    die.
  habitat: >-
    Sheltered dams, pans and slow reaches of large rivers.
  conservation: >-
    South Africa has very few colonies, chiefly in northern KwaZulu-Natal, so each nesting site
    matters.
  fieldNotes: >-
    A dingy, pale grey pelican with a shaggy nape and little contrast in the wings, unlike the crisp
    Great White. The pink back is rarely visible. An erratic visitor that may linger where falling
    water has trapped fish.

- id: greater-flamingo
  commonName: Greater Flamingo
  scientificName: Phoenicopterus roseus
  afrikaansName: Grootflamink
  otherNames: [Flamingo]
  scientificSynonyms: [Phoenicopterus ruber roseus]
  category: bird
  family: Phoenicopteridae
  iucn: LC
  gbifTaxonKey: 4352332
  sizeClass: xl
  colours: [pink, white, red, black]
  habitats: [water]
  activity: day
  similarSpecies: [african-spoonbill, yellow-billed-stork]
  feeding: >-
    Treads the mud and filters out tiny shrimps and fly larvae, with its bent bill held upside down.
  behaviour: >-
    Travels between distant wetlands overnight, honking like a goose. Tired birds may put down on
    any water along the way.
  habitat: >-
    Wide, shallow pans and dams, preferably brackish.
  conservation: >-
    Regional breeding depends on a few great salt pans in Botswana and Namibia flooding at the right
    time.
  fieldNotes: >-
    Extremely tall and pale pink, with scarlet and black wings and a pink bill tipped black.
    Juveniles are grey-brown. No stork has such a thin, curving neck. A rare stray to Kruger, seldom
    staying more than a few days.
