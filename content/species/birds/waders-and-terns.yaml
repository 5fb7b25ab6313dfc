- id: common-sandpiper
  commonName: Common Sandpiper
  scientificName: Actitis hypoleucos
  afrikaansName: Gewone Ruiter
  scientificSynonyms: [Tringa hypoleucos]
  category: bird
  family: Scolopacidae
  iucn: LC
  sizeClass: s
  colours: [brown, white, grey]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [wood-sandpiper, green-sandpiper]
  feeding: >-
    Picks insects from mud and rocks, and sometimes from the hides of resting hippos.
  behaviour: >-
    Teeters constantly, pumping its rear end up and down, and flies low over the water on
    flickering, bowed wings.
  habitat: >-
    Edges of rivers and dams, including stony banks and concrete causeways.
  conservation: >-
    Declining in parts of Europe, but spread so thinly in Africa that no single wetland is critical.
  fieldNotes: >-
    Plain brown above, with a white wedge curling up in front of the folded wing. Wood Sandpiper is
    spotted and longer-legged. Common singly at river crossings throughout the park, mainly from
    October to April.

- id: wood-sandpiper
  commonName: Wood Sandpiper
  scientificName: Tringa glareola
  afrikaansName: Bosruiter
  category: bird
  family: Scolopacidae
  iucn: LC
  sizeClass: s
  colours: [brown, white, grey]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [green-sandpiper, common-sandpiper, marsh-sandpiper]
  feeding: >-
    Wades in the shallows, probing and pecking for water insects, worms and tadpoles.
  behaviour: >-
    Rises steeply with a shrill chiff-iff-iff when disturbed. It breeds in the bogs of the northern
    forests, from Scandinavia across Siberia.
  habitat: >-
    Marshy pans, flooded grass and muddy river margins.
  conservation: >-
    Its willingness to use tiny, short-lived pools buffers it against the loss of larger wetlands.
  fieldNotes: >-
    Grey-brown with a pale-spangled back, a long white eyebrow, yellowish legs and a white rump.
    Green Sandpiper is darker, with blackish underwings. One of the commonest summer waders, at
    almost any puddle from September to April.

- id: green-sandpiper
  commonName: Green Sandpiper
  scientificName: Tringa ochropus
  afrikaansName: Witgatruiter
  category: bird
  family: Scolopacidae
  iucn: LC
  sizeClass: s
  colours: [brown, white, black, grey]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [wood-sandpiper, common-sandpiper]
  feeding: >-
    Takes insect larvae, small snails and worms from the surface of sheltered shallows.
  behaviour: >-
    Solitary and nervous, it zigzags away with a ringing call. In its northern home it lays in old
    thrush nests up in trees.
  habitat: >-
    Shaded streams, backwaters and secluded pools in riverbeds.
  conservation: >-
    Numerous worldwide, but few travel as far south as South Africa.
  fieldNotes: >-
    Dark olive and only finely dotted above, with a white eye ring and a brilliant white rump.
    Blackish underwings separate it from Wood Sandpiper. A rare visitor in spring and summer; check
    quiet stream crossings, to which individuals may return in successive years.

- id: marsh-sandpiper
  commonName: Marsh Sandpiper
  scientificName: Tringa stagnatilis
  afrikaansName: Moerasruiter
  category: bird
  family: Scolopacidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [grey, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [common-greenshank, wood-sandpiper]
  feeding: >-
    Steps briskly through shallow water, dabbing midge larvae and tiny crustaceans from near the
    surface.
  behaviour: >-
    Often feeds beside ducks or larger waders to catch what they stir up. It comes from the marshes
    of the Russian steppe.
  habitat: >-
    Open pans and dams with soft, muddy bottoms.
  conservation: >-
    Farming has displaced it from western parts of its breeding range.
  fieldNotes: >-
    A delicate, pale grey and white wader with very long legs and a straight, needle-thin bill.
    Common Greenshank is heavier, with a slightly upturned bill. Present in small numbers from
    September to April, mostly in the shallows of dams and pans.

- id: common-greenshank
  commonName: Common Greenshank
  scientificName: Tringa nebularia
  afrikaansName: Groenpootruiter
  otherNames: [Greenshank]
  category: bird
  family: Scolopacidae
  iucn: LC
  sizeClass: m
  colours: [grey, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [marsh-sandpiper, ruff]
  feeding: >-
    Runs through the shallows after fish fry and tadpoles, or sweeps its bill for insects.
  behaviour: >-
    Usually alone and quick to take fright, announcing its departure with a ringing tew-tew-tew.
  habitat: >-
    Sandy river channels and the open edges of dams.
  conservation: >-
    Uses both coasts and inland waters across a vast range, and its numbers appear steady.
  fieldNotes: >-
    Tall and grey, with greenish legs and a stout, faintly upturned bill; a white wedge runs up the
    back in flight. Marsh Sandpiper is a finer, smaller version. Regular on the large rivers from
    August to April, with a few remaining in winter.

- id: ruff
  commonName: Ruff
  scientificName: Calidris pugnax
  afrikaansName: Kemphaan
  otherNames: [Reeve]
  scientificSynonyms: [Philomachus pugnax]
  category: bird
  family: Scolopacidae
  iucn: LC
  gbifTaxonKey: 8250742
  sizeClass: m
  otherSizeClass: s
  colours: [brown, grey, white, orange]
  habitats: [water, grassland]
  activity: day
  similarSpecies: [wood-sandpiper, curlew-sandpiper, common-greenshank]
  feeding: >-
    Probes mud and wet grass for insects and snails, and eats more seeds than most waders.
  behaviour: >-
    Males are much larger than females. Their extravagant neck plumes are worn only for display on
    the Eurasian breeding grounds.
  habitat: >-
    Muddy pans, dam shores and flooded grassland.
  conservation: >-
    Drainage of wet meadows has caused steep losses in Europe, and breeding has shifted eastwards.
  fieldNotes: >-
    Pot-bellied and small-headed, with a shortish bill and a scaly back, unlike the spotted Wood
    Sandpiper. Adults often have orange legs. Small groups stop at shallow dams from September to
    March, particularly on the eastern plains.

- id: curlew-sandpiper
  commonName: Curlew Sandpiper
  scientificName: Calidris ferruginea
  afrikaansName: Krombekstrandloper
  category: bird
  family: Scolopacidae
  iucn: VU
  gbifTaxonKey: 2481741
  sizeClass: s
  colours: [grey, white, brown]
  habitats: [water]
  activity: day
  similarSpecies: [little-stint, ruff]
  feeding: >-
    Wades up to its belly and probes rapidly for worms and fly larvae, often with its head
    submerged.
  behaviour: >-
    Makes an immense journey from the Siberian Arctic, and generally mixes with stints when it stops
    inland.
  habitat: >-
    Exposed soft mud around dams and drying pans.
  conservation: >-
    Counts have dropped sharply, with the loss of tidal feeding grounds and a warming Arctic among
    the suspected causes.
  fieldNotes: >-
    A plain grey wader with an evenly downcurved black bill and a white rump; some turn brick red
    before leaving. Little Stint is smaller and straight-billed. Scarce in Kruger, and mainly seen
    on passage from September to November.

- id: little-stint
  commonName: Little Stint
  scientificName: Calidris minuta
  afrikaansName: Kleinstrandloper
  category: bird
  family: Scolopacidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [grey, white, brown]
  habitats: [water]
  activity: day
  similarSpecies: [curlew-sandpiper, common-sandpiper]
  feeding: >-
    Pecks at minute larvae and crustaceans with the speed of a sewing machine.
  behaviour: >-
    Scurries about hunched in small flocks that twist and turn together in flight. Though
    sparrow-sized, it migrates here from the high Arctic.
  habitat: >-
    Bare, wet mud at the edges of pans, dams and rivers.
  conservation: >-
    Its nesting success follows lemming cycles, because Arctic foxes turn to eggs when rodents are
    scarce.
  fieldNotes: >-
    The smallest wader in the park, mottled grey above and white below, with black legs and a short
    straight bill. Curlew Sandpiper stands taller. Look on open mudflats between September and
    April.

- id: black-winged-stilt
  commonName: Black-winged Stilt
  scientificName: Himantopus himantopus
  afrikaansName: Rooipootelsie
  otherNames: [Stilt]
  category: bird
  family: Recurvirostridae
  iucn: LC
  gbifTaxonKey: 5229126
  sizeClass: m
  otherSizeClass: l
  colours: [black, white, red, pink]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [pied-avocet]
  feeding: >-
    Picks insects, tadpoles and small snails from water too deep for other waders of its size.
  behaviour: >-
    Yaps persistently at intruders and feigns injury to lure them from its nest. The legs trail far
    behind in flight.
  habitat: >-
    Shallow dams, pans and slow river margins.
  conservation: >-
    Has prospered on sewage works and salt pans, moving on whenever conditions change.
  fieldNotes: >-
    White, with pointed black wings, a needle-straight bill and extraordinarily long pinkish-red
    legs. Pied Avocet has an upturned bill and blue-grey legs. Present in all months, regularly at
    Sunset Dam and on the Letaba River.

- id: pied-avocet
  commonName: Pied Avocet
  scientificName: Recurvirostra avosetta
  afrikaansName: Bontelsie
  otherNames: [Avocet]
  category: bird
  family: Recurvirostridae
  iucn: LC
  gbifTaxonKey: 2480259
  sizeClass: l
  otherSizeClass: m
  colours: [white, black]
  habitats: [water]
  activity: day
  similarSpecies: [black-winged-stilt]
  feeding: >-
    Scythes its bill sideways through water and soft mud to catch tiny crustaceans and larvae by
    touch.
  behaviour: >-
    Swims well on webbed feet and upends like a duck. It roams the subcontinent in search of newly
    flooded pans.
  habitat: >-
    Open, shallow and often salty water with bare shores.
  conservation: >-
    Artificial wetlands now support a good share of the southern African population.
  fieldNotes: >-
    Gleaming white with a black cap and wing stripes, and a slender bill that curves strongly
    upward. The stilt has solid black wings and red legs. A rare and unpredictable visitor, pausing
    briefly at the park's larger dams.

- id: greater-painted-snipe
  commonName: Greater Painted-snipe
  scientificName: Rostratula benghalensis
  afrikaansName: Goudsnip
  otherNames: [Painted Snipe]
  category: bird
  family: Rostratulidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, white, tan, red]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [african-jacana, wood-sandpiper]
  feeding: >-
    Probes soft ooze for worms, snails and insect larvae, mainly in the half-light of dawn and dusk.
  behaviour: >-
    The brighter female courts with low hoots, then leaves each mate to hatch the eggs and rear the
    chicks.
  habitat: >-
    Muddy pools screened by sedges, reeds or flooded grass.
  conservation: >-
    Has become scarce in South Africa as marshes have been drained or overgrown.
  fieldNotes: >-
    A dumpy wader with a drooping bill, white spectacles and a white harness over the shoulders that
    no sandpiper shows so boldly. Females have chestnut necks; males are spotted with gold.
    Uncommon; scan weedy pools beside causeways anywhere in the park.

- id: whiskered-tern
  commonName: Whiskered Tern
  scientificName: Chlidonias hybrida
  afrikaansName: Witbaardsterretjie
  scientificSynonyms: [Chlidonias hybridus]
  category: bird
  family: Laridae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [grey, white, black]
  habitats: [water]
  activity: day
  similarSpecies: [white-winged-tern]
  feeding: >-
    Dips to the surface for insects and frogs, and makes shallow plunges for small fish.
  behaviour: >-
    Beats slowly upwind across the water, then circles back to begin again. Colonies build floating
    nests on flooded pans.
  habitat: >-
    Marshes and dams with emergent plants.
  conservation: >-
    Breeds opportunistically after good rain, and so needs a wide network of seasonal wetlands.
  fieldNotes: >-
    Breeding birds are lead grey with a black cap, white cheeks and a dark red bill. At other times
    a grey rump and streaked hind crown separate it from White-winged Tern. An occasional visitor to
    large dams, chiefly in wet summers.

- id: white-winged-tern
  commonName: White-winged Tern
  scientificName: Chlidonias leucopterus
  afrikaansName: Witvlerksterretjie
  otherNames: [White-winged Black Tern]
  category: bird
  family: Laridae
  iucn: LC
  gbifTaxonKey: 2481120
  sizeClass: s
  otherSizeClass: m
  colours: [white, grey, black]
  habitats: [water]
  activity: day
  similarSpecies: [whiskered-tern]
  feeding: >-
    Plucks insects from the water or the air in a light, dancing flight, hardly ever diving.
  behaviour: >-
    Comes from the marshes of eastern Europe and Asia, and usually feeds in loose flocks that rest
    together on mud or stumps.
  habitat: >-
    Open dams, pans and floodplains.
  conservation: >-
    Still abundant, though drainage and irrigation schemes threaten some breeding marshes.
  fieldNotes: >-
    Small and pale, with a white rump and a black patch behind the eye like headphones. It is
    shorter-billed than Whiskered Tern, and may gain a black body by April. Irregular at the bigger
    dams during summer.

- id: grey-headed-gull
  commonName: Grey-headed Gull
  scientificName: Chroicocephalus cirrocephalus
  afrikaansName: Gryskopmeeu
  otherNames: [Grey-hooded Gull]
  scientificSynonyms: [Larus cirrocephalus]
  category: bird
  family: Laridae
  iucn: LC
  gbifTaxonKey: 6065820
  sizeClass: l
  otherSizeClass: m
  colours: [white, grey, red]
  habitats: [water]
  activity: day
  similarSpecies: [whiskered-tern]
  feeding: >-
    Takes fish, insects and other birds' eggs, and scavenges whatever scraps it can find.
  behaviour: >-
    Noisy and sociable where it is common, although those that reach the Lowveld are generally lone
    wanderers.
  habitat: >-
    Large, open bodies of water with bare shores or islands.
  conservation: >-
    Rubbish tips and mine dams have boosted its numbers on the Highveld.
  fieldNotes: >-
    The only gull likely here has pale eyes, a red bill and legs and, when breeding, a soft grey
    hood. It is bulkier than the terns, and often swims. A rare visitor that may appear at a big dam
    or river in any month.

- id: african-skimmer
  commonName: African Skimmer
  scientificName: Rynchops flavirostris
  afrikaansName: Waterploeër
  otherNames: [Skimmer]
  category: bird
  family: Laridae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [black, white, red, orange]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [whiskered-tern]
  feeding: >-
    Flies with its long lower bill slicing the water, snapping it shut on contact with a fish.
  behaviour: >-
    Feeds mostly at dawn and dusk and rests on sand through the heat. Parents wet their belly
    feathers to cool the eggs.
  habitat: >-
    Broad, calm rivers and dams with bare sandbars.
  conservation: >-
    Dams and disturbance ended regular breeding in South Africa last century, though a few birds
    have returned.
  fieldNotes: >-
    Black above and white below, with very long wings and an outsized orange-red bill, shorter above
    than below, unlike any tern's. Rare, with most reports from June to September; scan Sunset Dam
    and the sandbanks of the big rivers.
