- id: blacksmith-lapwing
  commonName: Blacksmith Lapwing
  scientificName: Vanellus armatus
  afrikaansName: Bontkiewiet
  otherNames: [Blacksmith Plover]
  category: bird
  family: Charadriidae
  iucn: LC
  gbifTaxonKey: 5229136
  sizeClass: m
  colours: [black, white, grey]
  habitats: [water, grassland, riverine]
  activity: day
  similarSpecies: [white-crowned-lapwing, crowned-lapwing]
  feeding: >-
    Runs and stops along the shore to seize insects, worms and snails, and flips dung for larvae.
  behaviour: >-
    Its alarm call clinks like a hammer on an anvil. Parents dive at anything near the nest, and
    will stand up to an elephant.
  habitat: >-
    Short grass and bare mud beside water.
  conservation: >-
    Dams, irrigation and sports fields have let it spread into regions where it was once unknown.
  fieldNotes: >-
    Boldly patched in black, white and silver-grey, with a white cap and red eyes. No other lapwing
    here has a black face and breast. A pair lives at almost every waterhole in the park, all year
    round.

- id: crowned-lapwing
  commonName: Crowned Lapwing
  scientificName: Vanellus coronatus
  afrikaansName: Kroonkiewiet
  otherNames: [Crowned Plover, Kiewiet]
  category: bird
  family: Charadriidae
  iucn: LC
  sizeClass: m
  colours: [brown, white, black, red, tan]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [senegal-lapwing, african-wattled-lapwing]
  feeding: >-
    Eats mostly termites and ants, with beetles and grasshoppers taken in short dashes.
  behaviour: >-
    Noisy groups screech at intruders by day or night. The eggs lie in a bare scrape, where adults
    stand over them to give shade.
  habitat: >-
    Dry, closely grazed or burnt ground, often far from water.
  conservation: >-
    Benefits from heavy grazing and mowing, and leaves when the grass grows tall.
  fieldNotes: >-
    Sandy brown with a white belly, red legs and a black cap encircled by a white halo. Senegal
    Lapwing has dark legs and a grey head. A common resident of short grass and burns, and most
    numerous in winter.

- id: senegal-lapwing
  commonName: Senegal Lapwing
  scientificName: Vanellus lugubris
  afrikaansName: Kleinswartvlerkkiewiet
  otherNames: [Lesser Black-winged Plover]
  category: bird
  family: Charadriidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [grey, brown, white]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [crowned-lapwing]
  feeding: >-
    Picks termites, beetles and other small insects from ash and newly sprouting grass.
  behaviour: >-
    Small parties track fires, arriving soon after a burn and leaving when the grass grows tall.
    They have a clear, piping call and are often active by moonlight.
  habitat: >-
    Burnt or very short grass in open woodland.
  conservation: >-
    Has a small South African range, where regular veld fires keep its habitat suitable.
  fieldNotes: >-
    A neat, slim lapwing with a grey head and chest, a small white forehead patch and dark legs. It
    lacks the head ring of Crowned Lapwing. Uncommon and nomadic, but regular in summer; check short
    grass and recent burns between Crocodile Bridge, Lower Sabie and Satara.

- id: white-crowned-lapwing
  commonName: White-crowned Lapwing
  scientificName: Vanellus albiceps
  afrikaansName: Witkopkiewiet
  otherNames: [White-crowned Plover, White-headed Lapwing]
  category: bird
  family: Charadriidae
  iucn: LC
  gbifTaxonKey: 5229144
  sizeClass: m
  colours: [white, brown, grey, yellow, black]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [african-wattled-lapwing, blacksmith-lapwing]
  feeding: >-
    Forages at the waterline for insects, worms, crabs and sometimes tiny fish.
  behaviour: >-
    Pairs guard a length of river with piercing calls and sharp wing spurs, nesting on sand exposed
    in the dry season.
  habitat: >-
    Sandbanks and islands of large perennial rivers.
  conservation: >-
    Kruger holds most of the South African population, which is sensitive to water extraction
    upstream.
  fieldNotes: >-
    Long yellow wattles hang from a grey face, beneath a white crown stripe. Pure white underparts
    separate it from African Wattled Lapwing. Resident on the Luvuvhu, Olifants, Letaba and Sabie
    rivers, and usually visible from the Pafuri bridge.

- id: african-wattled-lapwing
  commonName: African Wattled Lapwing
  scientificName: Vanellus senegallus
  afrikaansName: Lelkiewiet
  otherNames: [Wattled Plover]
  category: bird
  family: Charadriidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, yellow, grey, white]
  habitats: [water, grassland]
  activity: day
  similarSpecies: [white-crowned-lapwing, crowned-lapwing]
  feeding: >-
    Paces slowly through wet grass, pausing with one foot raised before taking a grasshopper, beetle
    or worm.
  behaviour: >-
    Lives in pairs or small groups and protests with a shrill, rapid kip-kip-kip when its territory
    is entered.
  habitat: >-
    Marshy grassland, seeps and the grassy edges of dams.
  conservation: >-
    Draining and trampling of small wetlands reduce its breeding places, though it accepts irrigated
    fields.
  fieldNotes: >-
    The largest local lapwing is grey-brown on the back and breast, with a streaked neck, yellow
    legs and yellow wattles with red bases. White-crowned Lapwing has a white breast. Uncommon, and
    mainly seen in the wetter south.

- id: three-banded-plover
  commonName: Three-banded Plover
  scientificName: Charadrius tricollaris
  afrikaansName: Driebandstrandkiewiet
  otherNames: [Three-banded Sandplover]
  scientificSynonyms: [Thinornis tricollaris]
  category: bird
  family: Charadriidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, white, black, red]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [common-ringed-plover, kittlitzs-plover]
  feeding: >-
    Pecks insects, larvae and tiny crustaceans from wet mud in quick stop-start runs.
  behaviour: >-
    Bobs when uneasy and flies off on stiff, jerky wings with a thin whistle. Its finely scribbled
    eggs vanish among pebbles.
  habitat: >-
    Firm mud, sand or gravel at the edge of any fresh water.
  conservation: >-
    Takes quickly to new dams and even puddles, so it is under little threat.
  fieldNotes: >-
    Two black breast bands with a white one between them, and a red eye ring, distinguish it from
    all other small plovers. Common throughout the year at causeways and waterholes, often just
    beside the car.

- id: common-ringed-plover
  commonName: Common Ringed Plover
  scientificName: Charadrius hiaticula
  afrikaansName: Ringnekstrandkiewiet
  otherNames: [Ringed Plover]
  category: bird
  family: Charadriidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, white, black]
  habitats: [water]
  activity: day
  similarSpecies: [three-banded-plover, kittlitzs-plover]
  feeding: >-
    Spots worms and small crustaceans by sight, sometimes pattering a foot to bring them to the
    surface.
  behaviour: >-
    Flies from the Arctic tundra to spend the summer mostly on coasts, with a few pausing inland
    among other waders.
  habitat: >-
    Broad, bare mudflats at dams and on rivers.
  conservation: >-
    Still numerous, but reliant on a chain of undisturbed estuaries for refuelling.
  fieldNotes: >-
    Dumpy, with orange legs, a white collar and a single dark band across the chest where
    Three-banded Plover has two. A rare visitor between September and April, most likely when low
    water exposes mud early in summer.

- id: kittlitzs-plover
  commonName: Kittlitz's Plover
  scientificName: Anarhynchus pecuarius
  afrikaansName: Geelborsstrandkiewiet
  otherNames: [Kittlitz's Sandplover]
  scientificSynonyms: [Charadrius pecuarius]
  category: bird
  family: Charadriidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, tan, white, black]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [white-fronted-plover, three-banded-plover]
  feeding: >-
    Sprints over dried mud and cropped turf after small beetles, flies and spiders.
  behaviour: >-
    When danger approaches, the sitting bird kicks sand over its eggs in seconds and walks away. It
    forms little flocks after breeding.
  habitat: >-
    Wide, flat, open shores of dams and pans.
  conservation: >-
    Fluctuating reservoirs create habitat for it, although nests are flooded or trampled there.
  fieldNotes: >-
    In breeding plumage a black line runs through the eye and round the nape, beneath a white one,
    and the breast is washed with buff and unbanded. White-fronted Plover is paler. Local all year;
    scan exposed flats along the Letaba and dams near Mopani.

- id: white-fronted-plover
  commonName: White-fronted Plover
  scientificName: Anarhynchus marginatus
  afrikaansName: Vaalstrandkiewiet
  otherNames: [White-fronted Sandplover]
  scientificSynonyms: [Charadrius marginatus]
  category: bird
  family: Charadriidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [tan, white, grey, brown]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [kittlitzs-plover, three-banded-plover]
  feeding: >-
    Darts after flies and other small invertebrates on damp sand, its legs moving in a blur.
  behaviour: >-
    Prefers running to flying, and half buries its eggs. Inland pairs nest while rivers are low and
    move away during floods.
  habitat: >-
    Extensive bare sandbanks in the largest rivers.
  conservation: >-
    Mainly a beach bird; the small river population loses nesting banks when dams alter the flow.
  fieldNotes: >-
    Very pale and sandy, with a white forehead and a thin eye line that stops short of the nape,
    unlike Kittlitz's Plover. Scarce and well camouflaged; search the beds of the Olifants, Letaba
    and Limpopo in winter.

- id: spotted-thick-knee
  commonName: Spotted Thick-knee
  scientificName: Burhinus capensis
  afrikaansName: Gewone Dikkop
  otherNames: [Spotted Dikkop, Cape Dikkop, Dikkop]
  category: bird
  family: Burhinidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, tan, yellow, white]
  habitats: [grassland, woodland, mopane, camp]
  activity: both
  similarSpecies: [water-thick-knee, bronze-winged-courser]
  feeding: >-
    Runs down beetles, crickets and termites after dark, along with the occasional lizard or frog.
  behaviour: >-
    Spends the day standing or crouching under a bush. At night its loud piping rises and then dies
    mournfully away.
  habitat: >-
    Dry, open savanna with stony or sparsely grassed ground.
  conservation: >-
    Adapts to parks and playing fields, where pets and cars are its chief hazards.
  fieldNotes: >-
    A long-legged, big-headed bird with huge yellow eyes and dark spots all over its tawny back.
    Water Thick-knee is streaked and has a grey wing panel. Widespread all year, and most often met
    on the road during night drives.

- id: water-thick-knee
  commonName: Water Thick-knee
  scientificName: Burhinus vermiculatus
  afrikaansName: Waterdikkop
  otherNames: [Water Dikkop, Dikkop]
  category: bird
  family: Burhinidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, grey, tan, white, yellow]
  habitats: [water, riverine]
  activity: both
  similarSpecies: [spotted-thick-knee]
  feeding: >-
    Hunts insects, crabs and snails along the shore from dusk, sometimes straying well inland.
  behaviour: >-
    Groups doze on the bank by day. It often nests near basking crocodiles, and confronts monitor
    lizards with wings spread wide.
  habitat: >-
    River banks, islands and dam edges with some bushes for shade.
  conservation: >-
    Common on protected rivers, though unseasonal releases from dams can wash away its eggs.
  fieldNotes: >-
    Streaky brown with large greenish-yellow eyes and a broad grey bar on the folded wing, which
    Spotted Thick-knee lacks. Easily found at Sunset Dam, and its wild, slowing whistles carry into
    every riverside camp at night.

- id: temmincks-courser
  commonName: Temminck's Courser
  scientificName: Cursorius temminckii
  afrikaansName: Trekdrawwertjie
  category: bird
  family: Glareolidae
  iucn: LC
  sizeClass: s
  colours: [tan, brown, orange, white]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [bronze-winged-courser, crowned-lapwing]
  feeding: >-
    Snaps up harvester termites and other insects between swift runs across bare ground.
  behaviour: >-
    Turns up within days of a fire and lays blackish eggs that match the scorched earth. It
    stretches tall and bobs when suspicious.
  habitat: >-
    Freshly burnt or heavily grazed grassland and clearings.
  conservation: >-
    A nomad that gains from patch burning and loses out where bush thickens.
  fieldNotes: >-
    Small, upright and sandy, with a rusty cap, a black stripe behind the eye, a dark belly patch
    and whitish legs. Lapwings are bigger and far noisier. Look on burnt parts of the eastern plains
    in late winter and spring.

- id: bronze-winged-courser
  commonName: Bronze-winged Courser
  scientificName: Rhinoptilus chalcopterus
  afrikaansName: Bronsvlerkdrawwertjie
  otherNames: [Violet-tipped Courser]
  category: bird
  family: Glareolidae
  iucn: LC
  gbifTaxonKey: 2480735
  sizeClass: m
  colours: [brown, white, tan, black]
  habitats: [mopane, woodland]
  activity: night
  similarSpecies: [temmincks-courser, crowned-lapwing, spotted-thick-knee]
  feeding: >-
    Uses its very large eyes to find crickets, beetles and termites on open ground at night.
  behaviour: >-
    Stands frozen beneath a bush through the daylight hours. The metallic violet wingtips behind its
    name are almost never visible.
  habitat: >-
    Mopane and other woodland with bare patches between the trees.
  conservation: >-
    Its habit of feeding on roads, where headlights dazzle it, causes many deaths.
  fieldNotes: >-
    Lapwing-sized, with a boldly patterned brown and white face, a narrow dark band below the brown
    chest and dull purplish-red legs. Crowned Lapwing has a ringed cap. Seen mainly on night drives,
    in the south as well as the northern mopane.

- id: collared-pratincole
  commonName: Collared Pratincole
  scientificName: Glareola pratincola
  afrikaansName: Rooivlerksprinkaanvoël
  otherNames: [Red-winged Pratincole]
  category: bird
  family: Glareolidae
  iucn: LC
  gbifTaxonKey: 2480757
  sizeClass: m
  otherSizeClass: s
  colours: [brown, tan, white]
  habitats: [water, grassland, riverine]
  activity: day
  similarSpecies: [whiskered-tern, temmincks-courser]
  feeding: >-
    Hawks beetles, locusts and flying termites like a large swallow, especially towards evening.
  behaviour: >-
    Flocks wheel high with sharp, tern-like calls, then settle and disappear against the dried mud
    on which they nest.
  habitat: >-
    Bare floodplains, sandbanks and open dam shores.
  conservation: >-
    Has few breeding colonies in South Africa, and these are vulnerable to trampling and changing
    water levels.
  fieldNotes: >-
    Short-legged and brown, with a creamy throat outlined in black, a forked tail and a white rump.
    Chestnut wing linings show in good light. A local visitor in spring and summer, most regular on
    the Letaba River and near Mopani.
